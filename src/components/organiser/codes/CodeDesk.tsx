import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {countText} from '../../../../core/format';
import {useStaffAction} from '../../../api/staffQueries';
import type {RosterEntry} from '../../../live/roster';
import {useRoster} from '../../../live/useRoster';
import {space} from '../../../theme';
import AppText from '../../AppText';
import BibRow from '../../BibRow';
import Button from '../../Button';
import Callout from '../../Callout';
import Failure from '../../Failure';
import Loading from '../../Loading';
import SegmentedTabs from '../../SegmentedTabs';
import {useWide} from '../../useWide';
import {courseLabel} from '../courseOptions';
import EmptyState from '../EmptyState';
import {PATIENTLY, useCodes} from '../queries';
import RosterList from '../RosterList';
import EditEntryDialog from '../startList/EditEntryDialog';
import CodeMailCard from './CodeMailCard';
import CodePrintCard from './CodePrintCard';

type CodeDeskProps = {event: StaffEvent};

const views = [
  {value: false, label: 'See codes'},
  {value: true, label: 'Mail, print or export'},
];

const CodeDesk = ({event}: CodeDeskProps): ReactElement => {
  const navigation = useNavigation();
  const wide = useWide();
  const roster = useRoster(event.id);
  const codes = useCodes(event.id);
  const [handingOut, setHandingOut] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const generating = useStaffAction(api =>
    api.post(`/events/${event.id}/codes`, {}, PATIENTLY),
  );

  if (!roster.data || !codes.data) {
    return <Loading what="the codes" query={roster.data ? codes : roster} />;
  }
  if (roster.data.length === 0) {
    return (
      <EmptyState
        icon="qrcode"
        title="Codes need a start list"
        text="Each participant gets a code of their own, which works on one phone.">
        <Button
          label="Add participants"
          onPress={() =>
            navigation.navigate('StartList', {id: event.id}, {pop: true})
          }
        />
      </EmptyState>
    );
  }
  const missing = roster.data.length - codes.data.size;
  const generator = (
    <>
      {missing > 0 && (
        <Callout
          tone="info"
          title={`No code yet for ${countText(missing, 'participant')}`}>
          <Button
            icon="key"
            label="Generate codes"
            busy={generating.isPending}
            onPress={generating.mutate}
          />
        </Callout>
      )}
      <Failure error={generating.error ?? codes.error} />
    </>
  );
  const handOut = codes.data.size > 0 && (
    <>
      <CodeMailCard eventId={event.id} onOpen={setEditedId} />
      <CodePrintCard eventId={event.id} codeCount={codes.data.size} />
    </>
  );

  const renderPerson = ({
    id,
    bib,
    name,
    courseId,
  }: RosterEntry): ReactElement => {
    const code = codes.data.get(id);
    return (
      <BibRow
        bib={bib}
        name={name}
        detail={courseLabel(event, courseId)}
        onPress={() => setEditedId(id)}>
        {code ? (
          <AppText variant="heading" style={styles.code}>
            {code}
          </AppText>
        ) : (
          <AppText variant="caption">No code</AppText>
        )}
      </BibRow>
    );
  };

  return (
    <>
      {!wide && handOut && (
        <SegmentedTabs
          options={views}
          value={handingOut}
          onChange={setHandingOut}
        />
      )}
      {!wide && handOut && handingOut ? (
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.cards}>
          {generator}
          {handOut}
        </ScrollView>
      ) : (
        <RosterList
          people={roster.data}
          renderPerson={renderPerson}
          panel={
            <>
              {generator}
              {wide && handOut}
            </>
          }
        />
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

const styles = StyleSheet.create({
  code: {letterSpacing: 1},
  scroller: {marginHorizontal: -space.xs},
  cards: {gap: space.m, padding: space.xs, paddingBottom: space.l},
});

export default CodeDesk;
