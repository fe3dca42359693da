import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, space, tones} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';
import Icon from './Icon';
import type {IconName} from './Icon';

const icons = {
  info: 'info-circle',
  good: 'check-circle',
  warn: 'exclamation-triangle',
  danger: 'exclamation-circle',
} satisfies Record<string, IconName>;

type CalloutProps = {
  tone: keyof typeof icons;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

const Callout = ({
  tone,
  title,
  detail,
  children,
}: CalloutProps): ReactElement => {
  const {ink, tint} = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[styles.callout, {backgroundColor: tint, borderColor: ink}]}>
      <Icon name={icons[tone]} size={20} color={ink} />
      <View style={styles.words}>
        <AppText variant="strong" color={ink}>
          {title}
        </AppText>
        {detail ? <AppText>{detail}</AppText> : null}
        {children ? <Cluster style={styles.actions}>{children}</Cluster> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  words: {flex: 1},
  actions: {marginTop: space.s},
});

export default Callout;
