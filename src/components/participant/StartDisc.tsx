import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, shadow, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';
import {useDialSize} from './useDialSize';

type StartDiscProps = {disabled: boolean; onPress(): void};

const StartDisc = ({disabled, onPress}: StartDiscProps): ReactElement => {
  const size = useDialSize();
  return (
    <Tappable
      aria-label="START TRACKING"
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.disc,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Icon name={disabled ? 'lock' : 'play'} size={32} color={colors.white} />
      <AppText
        variant="greeting"
        color={colors.white}
        centred
        maxFontSizeMultiplier={1.1}>
        {'START\nTRACKING'}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.xl,
    backgroundColor: colors.navy,
    ...shadow,
  },
});

export default StartDisc;
