import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {agoText, routeKmText} from '../../../core/format';
import {unansweredSos} from '../../live/alertBoard';
import {useFieldStore} from '../../live/fieldStore';
import {centreOn, useViewStore} from '../../live/viewStore';
import {joinFacts} from '../../live/words';
import {colors, radii, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';
import {useWide} from '../useWide';
import {useOpenParticipant} from './useOpenParticipant';

/** Stays until every SOS has been acknowledged. */
const SosBanner = (): ReactElement | null => {
  const navigation = useNavigation();
  const wide = useWide();
  const openParticipant = useOpenParticipant();
  // Not `useField`, whose transition would delay the banner.
  const {board, now} = useFieldStore();
  const [newest, ...others] = unansweredSos(board);
  if (!newest) {
    return null;
  }

  const handlePress = (): void => {
    centreOn(newest.participantId);
    useViewStore.setState({alertsTab: 'urgent'});
    if (wide) {
      openParticipant(newest.participantId);
    } else {
      navigation.navigate('Alerts', undefined, {pop: true});
    }
  };

  const title = `SOS from ${newest.bib} ${newest.name}`;
  const detail = joinFacts(
    others.length > 0 && `and ${others.length} more`,
    newest.progressM !== null && routeKmText(newest.progressM),
    agoText(now - Date.parse(newest.raisedAt)),
  );

  // A child with the alert role is left out of the computed name, hence `aria-label`.
  return (
    <Tappable
      aria-label={`${title}, ${detail}. Respond`}
      onPress={handlePress}
      style={styles.banner}>
      <Icon name="exclamation-circle" size={28} color={colors.white} />
      <View style={styles.text}>
        <AppText
          role="alert"
          aria-live="assertive"
          variant="heading"
          color={colors.white}
          numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="label" color={colors.white} numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <View style={styles.pill}>
        <AppText variant="strong" color={colors.danger}>
          Respond
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 6,
    backgroundColor: colors.danger,
  },
  text: {flex: 1},
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});

export default SosBanner;
