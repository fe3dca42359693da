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
import EmptyState from '../EmptyState';
import RosterList from '../RosterList';
import EditEntryDialog from './EditEntryDialog';
import EntryDialog from './EntryDialog';

type StartListProps = {event: StaffEvent};

const StartList = ({event}: StartListProps): ReactElement => {
  const navigation = useNavigation();
  const roster = useRoster(event.id);
  const [isAddDialogOpen, setIsAddDialogOpen] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const people = roster.data;

  if (!people) {
    return <Loading what="the start list" query={roster} />;
  }
  const courseCounts = event.courses.map(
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

  const addButtons = event.status !== 'closed' && (
    <>
      <Button
        icon="plus"
        label="Add participant"
        onPress={() => setIsAddDialogOpen(true)}
      />
      <Button
        kind="secondary"
        icon="upload"
        label="Import CSV"
        onPress={() => navigation.navigate('ImportStartList', {id: event.id})}
      />
    </>
  );

  return (
    <>
      {people.length === 0 ? (
        <EmptyState
          icon="users"
          title="Nobody is entered yet"
          text="Add participants one by one, or import the file from your entry system.">
          {addButtons}
        </EmptyState>
      ) : (
        <RosterList
          people={people}
          renderPerson={renderPerson}

          panel={
            <Card title={countText(people.length, 'participant')}>
              {courseCounts.length > 1 && (
                <AppText variant="caption">
                  {joinFacts(...courseCounts)}
                </AppText>
              )}
              <Failure error={roster.error} onRetry={roster.refetch} />
              {addButtons && <Cluster>{addButtons}</Cluster>}
            </Card>
          }
        />
      )}
      {isAddDialogOpen && (
        <EntryDialog event={event} onClose={() => setIsAddDialogOpen(false)} />
      )}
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
