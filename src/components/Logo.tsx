import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {ImageSourcePropType} from 'react-native';
import logo from '../assets/logo.png';

type LogoProps = {size?: number};

const Logo = ({size = 96}: LogoProps): ReactElement => (
  <Image
    source={logo as ImageSourcePropType}
    aria-label="Sweepline"
    role="img"
    style={[styles.logo, {width: size, height: size}]}
  />
);

const styles = StyleSheet.create({logo: {alignSelf: 'center'}});

export default Logo;
