import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

type CheckRowProps = {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
};

const CheckRow = ({
  label,
  hint,
  checked,
  onChange,
}: CheckRowProps): ReactElement => (
  <Tappable
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={styles.row}>
    <View style={styles.box}>
      <Icon name={checked ? 'check-square' : 'square-o'} size={26} />
    </View>
    <View style={styles.words}>
      <AppText variant="strong">{label}</AppText>
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  box: {width: 26},
  words: {flex: 1},
});

export default CheckRow;
