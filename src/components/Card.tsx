import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadow, space} from '../theme';
import AppText from './AppText';

type CardProps = {title?: string; children: ReactNode};

const Card = ({title, children}: CardProps): ReactElement => (
  <View style={styles.card}>
    {title !== undefined && (
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: space.l,
    gap: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    ...shadow,
  },
});

export default Card;
