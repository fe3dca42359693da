import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import type {
  ParticipantDetail,
  PhoneState,
} from '../../../../core/api/participants';
import {coordinatesText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {lastPlaceOf, rescueText} from '../../../live/rescueText';
import {centreOn} from '../../../live/viewStore';
import {space} from '../../../theme';
import Button from '../../Button';
import Cluster from '../../Cluster';
import InfoRow from '../../InfoRow';
import {useWide} from '../../useWide';
import CopyButton from './CopyButton';
import FixTiles from './FixTiles';
import PositionFacts from './PositionFacts';
import TrailMap from './TrailMap';

const WHY_UNKNOWN: Record<PhoneState, string> = {
  registered: 'No phone has joined with their code.',
  joined: 'They have joined, and not yet pressed START.',
  tracking: 'They have pressed START, and no position has arrived.',
  stopped: 'They stopped tracking before any position arrived.',
};

type WhereaboutsProps = {
  event: StaffEvent;
  person: ParticipantDetail;
  runner: Runner | undefined;
  now: number;
};

const Whereabouts = ({
  event,
  person,
  runner,
  now,
}: WhereaboutsProps): ReactElement => {
  const navigation = useNavigation();
  const wide = useWide();
  const position = lastPlaceOf(person);

  const handleCentre = (): void => {
    centreOn(person.id);
    if (!wide) {
      navigation.navigate('LiveMap', undefined, {pop: true});
    }
  };

  return (
    <View style={styles.facts}>
      {position ? (
        <PositionFacts
          event={event}
          person={person}
          position={position}
          now={now}
        />
      ) : (
        <InfoRow
          icon="question-circle"
          text="Position unknown"
          detail={
            event.erasedAt
              ? 'The positions of this event have been erased.'
              : WHY_UNKNOWN[person.state]
          }
        />
      )}
      <CopyButton
        icon="ambulance"
        label="Copy text for rescuers"
        text={rescueText(person, event, now)}
      />
      {position && <FixTiles person={person} />}
      {position && (
        <Cluster>
          <Button
            kind="secondary"
            label="Centre on map"
            onPress={handleCentre}
            style={styles.grow}
          />
          <CopyButton
            kind="secondary"
            label="Copy coordinates"
            text={coordinatesText(position)}
            style={styles.grow}
          />
        </Cluster>
      )}
      {!wide && runner?.fix && (
        <TrailMap event={event} runner={runner} onPress={handleCentre} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {gap: space.s},
  grow: {flexGrow: 1, minWidth: '45%'},
});

export default Whereabouts;
