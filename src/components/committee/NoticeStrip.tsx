import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, tones} from '../../theme';
import type {ToneName} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type NoticeStripProps = {
  tone: ToneName;
  icon: IconName;
  text: string;
  onDismiss?(): void;
  children?: ReactNode;
};

const NoticeStrip = ({
  tone,
  icon,
  text,
  onDismiss,
  children,
}: NoticeStripProps): ReactElement => {
  const {ink, tint} = tones[tone];
  return (
    <View style={[styles.strip, {backgroundColor: tint, borderColor: ink}]}>
      <Icon name={icon} size={16} color={ink} />
      <AppText
        role="status"
        aria-live="polite"
        variant="label"
        color={ink}
        style={styles.words}>
        {text}
      </AppText>
      {children}
      {onDismiss && <Button kind="link" label="Got it" onPress={onDismiss} />}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: {flex: 1, paddingVertical: 6},
});

export default NoticeStrip;
