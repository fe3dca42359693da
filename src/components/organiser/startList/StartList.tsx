import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {countText, numberText} from '../../../../core/format';
import type {RosterEntry} from '../../../live/roster';
import {useRoster} from '../../../live/useRoster';
import {joinFacts} from '../../../live/words';
import AppText from '../../AppText';
import BibRow from '../../BibRow';
import Button from '../../Button';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import Icon from '../../Icon';
import Loading from '../../Loading';
import {courseLabel} from '../courseOptions';
import RosterList from '../RosterList';
import EditEntryDialog from './EditEntryDialog';
import EntryDialog from './EntryDialog';

type StartListProps = {event: StaffEvent};

const StartList = ({event}: StartListProps): ReactElement => {
  const navigation = useNavigation();
  const roster = useRoster(event.id);
  const [adding, setAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const people = roster.data;

  if (!people) {
    return <Loading what="the start list" query={roster} />;
  }
  const perCourse = event.courses.map(
    ({id, name}) =>
      `${name}: ${numberText(people.filter(({courseId}) => courseId === id).length)}`,
  );

  const renderPerson = ({
    id,
    bib,
    name,
    courseId,
  }: RosterEntry): ReactElement => (
    <BibRow
      bib={bib}
      name={name}
      detail={courseLabel(event, courseId)}
      onPress={() => setEditedId(id)}>
      <Icon name="pencil" />
    </BibRow>
  );

  return (
    <>
      <RosterList
        people={people}
        renderPerson={renderPerson}
        emptyText="Nobody is entered yet. Add a participant, or import the file from your entry system."
        panel={
          <Card title={countText(people.length, 'participant')}>
            {perCourse.length > 1 && (
              <AppText variant="caption">{joinFacts(...perCourse)}</AppText>
            )}
            <Failure error={roster.error} onRetry={roster.refetch} />
            <Cluster>
              <Button
                icon="plus"
                label="Add participant"
                onPress={() => setAdding(true)}
              />
              <Button
                kind="secondary"
                icon="upload"
                label="Import CSV"
                onPress={() =>
                  navigation.navigate('ImportStartList', {id: event.id})
                }
              />
            </Cluster>
          </Card>
        }
      />
      {adding && <EntryDialog event={event} onClose={() => setAdding(false)} />}
      {editedId !== null && (
        <EditEntryDialog
          event={event}
          participantId={editedId}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
};

export default StartList;
