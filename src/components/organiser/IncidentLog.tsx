import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {List} from '../../../core/api/common';
import type {StaffEvent} from '../../../core/api/events';
import {noteInput} from '../../../core/api/incidentLog';
import type {LogEntry} from '../../../core/api/incidentLog';
import {formatEventTime} from '../../../core/format';
import {useDownload} from '../../api/eventQueries';
import {useStaffAction} from '../../api/staffQueries';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {joinFacts} from '../../live/words';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Cluster from '../Cluster';
import Failure from '../Failure';
import type {IconName} from '../Icon';
import InfoRow from '../InfoRow';
import Loading from '../Loading';
import TextField from '../TextField';
import {POLL_MS} from './queries';
import {useDraft} from './useDraft';

type IncidentLogProps = {event: StaffEvent; participantId?: string};

const PAGE_SIZE = 30;

const icons: Record<LogEntry['kind'], IconName> = {
  alert: 'bell',
  status: 'flag',
  note: 'pencil',
  message: 'comment',
  event: 'calendar',
};

const IncidentLog = ({
  event,
  participantId,
}: IncidentLogProps): ReactElement => {
  const api = useStaffApi();
  const path = `/events/${event.id}/log`;
  const log = useInfiniteQuery({
    queryKey: [path, participantId],
    queryFn: async ({pageParam, signal}) => {
      const params = {participantId, before: pageParam, limit: PAGE_SIZE};
      return (await api.get<List<LogEntry>>(path, {params, signal})).data.items;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1]?.id,
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
  const draft = useDraft([path, participantId].join(), noteInput.shape.text);
  const note = useStaffAction(async (_, text: string) => {
    const answer = await api.post(path, {text, participantId});
    draft.clearSubmitted();
    return answer;
  });
  const download = useDownload();
  const entries = log.data?.pages.flat();

  const renderEntry = (entry: LogEntry): ReactElement => (
    <InfoRow
      key={entry.id}
      icon={icons[entry.kind]}
      text={entry.text}
      detail={joinFacts(
        formatEventTime(event, entry.at, 'd MMM, HH:mm:ss'),
        !participantId && entry.bib && `${entry.bib} ${entry.name}`,
        entry.staffEmail,
      )}
    />
  );

  return (
    <View style={styles.log}>
      <TextField
        {...draft.field}
        label="Note"
        hint="A note cannot be changed or removed."
        multiline
      />
      <Cluster>
        <Button
          icon="plus"
          label="Add note"
          busy={note.isPending}
          onPress={() => draft.submit(note.mutate)}
        />
        {!participantId && (
          <Button
            kind="secondary"
            icon="download"
            label="Export log"
            busy={download.isPending}
            onPress={() => download.mutate(`${path}.csv`)}
          />
        )}
      </Cluster>
      <Failure error={note.error ?? download.error} />
      <Failure error={log.error} onRetry={log.refetch} />
      {log.isPending && <Loading what="the log" />}
      {entries?.length === 0 && (
        <AppText variant="empty">
          Alerts, status changes and notes will be listed here.
        </AppText>
      )}
      {entries?.map(renderEntry)}
      {log.hasNextPage && (
        <Button
          kind="link"
          label="Show earlier entries"
          busy={log.isFetchingNextPage}
          onPress={log.fetchNextPage}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({log: {gap: space.m}});

export default IncidentLog;
