import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatEventTime} from '../../../core/format';
import type {Entry, Session} from '../../tasks/session';
import {colors, radii, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

type CommitteeMessageProps = {
  entry: Entry;
  message: Session['messages'][number];
};

const CommitteeMessage = ({
  entry,
  message,
}: CommitteeMessageProps): ReactElement => (
  <View role="status" aria-live="polite" style={styles.card}>
    <Icon name="bullhorn" size={20} color={colors.aqua} />
    <View style={styles.words}>
      <AppText variant="label" color={colors.aqua}>
        Race committee · {formatEventTime(entry, message.sentAt, 'EEE HH:mm')}
      </AppText>
      <AppText variant="heading" color={colors.white} selectable>
        {message.text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
  words: {flex: 1},
});

export default CommitteeMessage;
