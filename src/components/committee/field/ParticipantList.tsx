import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../../core/api/events';
import {countText, numberText} from '../../../../core/format';
import {everyone, onCourse} from '../../../live/filters';
import {personMeant, searchPeople} from '../../../live/search';
import {useField} from '../../../live/useField';
import {
  centreOn,
  showList,
  useCourseId,
  useViewStore,
} from '../../../live/viewStore';
import {useHasOpenDialog} from '../../../stores/dialogStore';
import {space} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import EmptyState from '../../organiser/EmptyState';
import TextField from '../../TextField';
import {useWide} from '../../useWide';
import CourseFilter from '../CourseFilter';
import FieldLoading from '../FieldLoading';
import PanelList from '../PanelList';
import {useOpenParticipant} from '../useOpenParticipant';
import FilterChips from './FilterChips';
import ParticipantRow from './ParticipantRow';

type ParticipantListProps = {
  event: StaffEvent;
  selectedId?: string;
};

const ParticipantList = ({
  event,
  selectedId,
}: ParticipantListProps): ReactElement => {
  const wide = useWide();
  const hasOpenDialog = useHasOpenDialog();
  const openParticipant = useOpenParticipant();
  const {runners, now} = useField();
  const courseId = useCourseId(event);
  const search = useViewStore(state => state.search);
  const filter = useViewStore(state => state.listFilter);
  const searching = search.trim() !== '';

  const field = useMemo(
    () => onCourse(runners ?? [], courseId),
    [runners, courseId],
  );
  // A search covers everyone: no filter may hide the person being looked for.
  const listed = useMemo(
    () =>
      searching
        ? searchPeople(runners ?? [], search)
        : field.filter(filter.includes),
    [runners, field, searching, search, filter],
  );

  if (!runners) {
    return <FieldLoading eventId={event.id} />;
  }
  if (runners.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="No participants yet"
        text="An organiser adds the start list under Events."
      />
    );
  }

  const handleEnter = (): void => {
    const match = personMeant(runners, search);
    if (match) {
      useViewStore.setState({search: ''});
      centreOn(match.id);
      openParticipant(match.id);
    }
  };

  const header = (
    <View style={styles.header}>
      {!searching && !wide && <CourseFilter event={event} />}
      {!searching && <FilterChips runners={field} chosen={filter} />}
      {(searching || filter !== everyone) && (
        <View style={styles.summary}>
          <AppText variant="label" style={styles.fill}>
            {searching
              ? countText(listed.length, 'match', 'matches')
              : `${filter.label}: ${numberText(listed.length)} of ${numberText(field.length)}`}
          </AppText>
          <Button
            kind="link"
            label="Show everyone"
            onPress={() => showList(everyone)}
          />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.list}>
      <TextField
        search
        label="Search by bib or name"
        value={search}
        // A dialog's focus trap would redirect the focus to its confirm button.
        autoFocus={wide && !hasOpenDialog}
        submitBehavior={wide ? 'submit' : 'blurAndSubmit'}
        onChangeText={text => useViewStore.setState({search: text})}
        onSubmitEditing={handleEnter}
      />
      {header}
      <PanelList
        topKey={[search, filter.label, courseId].join()}
        data={listed}
        keyExtractor={runner => runner.id}
        renderItem={({item}) => (
          <ParticipantRow
            event={event}
            runner={item}
            now={now}
            selected={item.id === selectedId}
          />
        )}
        ListEmptyComponent={
          <AppText variant="empty" style={styles.empty}>
            {searching
              ? 'Nobody has that bib or name. Try part of the name.'
              : 'Nobody at the moment.'}
          </AppText>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  list: {flex: 1, gap: space.xs},
  header: {gap: space.xs, paddingTop: space.xs},
  summary: {flexDirection: 'row', alignItems: 'center'},
  empty: {padding: space.xl},
});

export default ParticipantList;
