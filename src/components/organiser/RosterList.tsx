import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Roster, RosterEntry} from '../../live/roster';
import {searchPeople} from '../../live/search';
import {space} from '../../theme';
import AppText from '../AppText';
import TextField from '../TextField';
import {useWide} from '../useWide';
import VirtualList from '../VirtualList';

type RosterListProps = {
  people: Roster;
  /** Identifies the filter that produced `people`. */
  filterKey?: string;
  renderPerson(person: RosterEntry): ReactElement;
  emptyText?: string;
  /** Beside the list on a laptop. On a phone it is above, and scrolls away with it. */
  panel: ReactNode;
};

const RosterList = ({
  people,
  filterKey,
  renderPerson,
  emptyText,
  panel,
}: RosterListProps): ReactElement => {
  const wide = useWide();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchPeople(people, deferredQuery),
    [people, deferredQuery],
  );

  const searchField = (people.length > 0 || query !== '') && (
    <TextField
      search
      label="Search by bib or name"
      value={query}
      onChangeText={setQuery}
    />
  );

  return (
    <View style={styles.columns}>
      <View style={styles.list}>
        {wide && <View style={styles.above}>{searchField}</View>}
        <VirtualList
          topKey={wide ? [filterKey, deferredQuery].join() : undefined}
          data={matches}
          keyExtractor={({id}) => id}
          renderItem={({item}) => renderPerson(item)}
          ListHeaderComponent={
            wide ? null : (
              <View style={styles.above}>
                {panel}
                {searchField}
              </View>
            )
          }
          ListEmptyComponent={
            <AppText variant="empty" style={styles.empty}>
              {people.length > 0
                ? 'Nobody here has that bib or name.'
                : emptyText}
            </AppText>
          }
        />
      </View>
      {wide && (
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.above}>{panel}</ScrollView>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: space.s,
    marginHorizontal: -space.xs,
  },
  list: {flex: 3},
  panel: {flex: 2},
  above: {gap: space.m, paddingHorizontal: space.xs, paddingVertical: space.s},
  empty: {padding: space.xl},
});

export default RosterList;
