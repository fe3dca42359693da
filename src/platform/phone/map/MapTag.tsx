import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {radii, space} from '../../../theme';

type MapTagProps = {text: string; ink: string; ground: string};

const MapTag = ({text, ink, ground}: MapTagProps): ReactElement => (
  <View style={[styles.tag, {backgroundColor: ground, borderColor: ink}]}>
    <AppText
      variant="label"
      color={ink}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: 220,
    paddingHorizontal: space.xs,
    borderRadius: radii.small,
    borderWidth: 1,
  },
});

export default MapTag;
