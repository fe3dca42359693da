import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import AppText from './AppText';

type HeroCardProps = {figure: string; caption: string};

const HeroCard = ({figure, caption}: HeroCardProps): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${caption}: ${figure}`}
    style={styles.card}>
    <AppText variant="figure" color={colors.white} centred>
      {figure}
    </AppText>
    <AppText variant="strong" color={colors.aqua} centred>
      {caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: space.l,
    borderRadius: radii.row,
    backgroundColor: colors.hero,
  },
});

export default HeroCard;
