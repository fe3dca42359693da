import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {formatEventTime, routeKmText} from '../../../../core/format';
import {useCheckpoints} from '../../../live/courseQueries';
import {joinFacts} from '../../../live/words';
import {space} from '../../../theme';
import AppText from '../../AppText';
import Card from '../../Card';

type PassingTimesProps = {event: StaffEvent; person: ParticipantDetail};

const PassingTimes = ({
  event,
  person,
}: PassingTimesProps): ReactElement | null => {
  const checkpoints = useCheckpoints(event.id).data?.items ?? [];
  const times = checkpoints
    .flatMap(({id, name, distanceM}) => {
      const passage = person.passages.find(
        ({checkpointId}) => checkpointId === id,
      );
      return passage
        ? {
            id,
            where: joinFacts(name, routeKmText(distanceM)),
            at: passage.passedAt,
          }
        : [];
    })
    .concat(
      person.finishedAt
        ? {id: 'finish', where: 'Finish', at: person.finishedAt}
        : [],
    )
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return times.length === 0 ? null : (
    <Card title="Passing times">
      {times.map(({id, where, at}) => (
        <View key={id} style={styles.line}>
          <AppText style={styles.where}>{where}</AppText>
          <AppText variant="strong">
            {formatEventTime(event, at, 'EEE HH:mm')}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.m},
  where: {flex: 1},
});

export default PassingTimes;
