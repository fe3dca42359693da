import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadow, space} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';

type InfoRowProps = {
  icon: IconName;
  iconColor?: string;
  text: string;
  detail?: string;
  onPress?(): void;
  /** Shown at the right. */
  children?: ReactNode;
};

const InfoRow = ({
  icon,
  iconColor,
  text,
  detail,
  onPress,
  children,
}: InfoRowProps): ReactElement => {
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} color={iconColor} />
      </View>
      <View style={styles.words}>
        <AppText variant="strong">{text}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="angle-right" size={22} />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.row,
    ...shadow,
  },
  icon: {width: 24, alignItems: 'center'},
  words: {flex: 1},
});

export default InfoRow;
