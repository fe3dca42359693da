import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Alert} from '../../../core/api/alerts';
import {agoText, routeKmText} from '../../../core/format';
import {useEvents} from '../../api/eventQueries';
import {useFieldStore} from '../../live/fieldStore';
import {centreOn, useViewStore} from '../../live/viewStore';
import {joinFacts} from '../../live/words';
import {colors, radii, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';
import {useOpenParticipant} from './useOpenParticipant';

/** Any larger, and the bib would not fit beside the button on a small phone. */
const MAX_FONT_SCALE = 1.3;

type SosBannerProps = {
  /** At least one, newest first. */
  alerts: Alert[];
  showsEventName?: boolean;
  onRespond?(): void;
};

const SosBanner = ({
  alerts: [newest, ...others],
  showsEventName,
  onRespond,
}: SosBannerProps): ReactElement => {
  const openParticipant = useOpenParticipant();
  const now = useFieldStore(state => state.now);
  const event = useEvents().data?.items.find(({id}) => id === newest.eventId);

  const handlePress = (): void => {
    onRespond?.();
    centreOn(newest.participantId);
    useViewStore.setState(({respondCount}) => ({
      alertsTab: 'urgent',
      respondCount: respondCount + 1,
      respondedToId: newest.participantId,
    }));
    openParticipant(newest.participantId);
  };

  const title = `SOS from ${newest.bib} ${newest.name}`;
  const detail = joinFacts(
    showsEventName && event && `In ${event.name}`,
    others.length > 0 && `and ${others.length} more`,
    newest.progressM !== null && routeKmText(newest.progressM),
    now > 0 && agoText(now - Date.parse(newest.raisedAt)),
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          role="alert"
          aria-live="assertive"
          variant="heading"
          color={colors.white}
          numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="label"
          color={colors.white}
          numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <View style={styles.pill}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="strong"
          color={colors.danger}>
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
