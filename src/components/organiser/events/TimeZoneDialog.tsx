import {useState} from 'react';
import type {ReactElement} from 'react';
import type {List} from '../../../../core/api/common';
import {useStaffQuery} from '../../../api/staffQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Dialog from '../../Dialog';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import TextField from '../../TextField';
import FirstFew from '../FirstFew';
import {formatTimeZone, searchTimeZones} from '../timeZones';

type TimeZoneDialogProps = {onChoose(timeZone: string): void; onClose(): void};

const TimeZoneDialog = ({
  onChoose,
  onClose,
}: TimeZoneDialogProps): ReactElement => {
  const timeZones = useStaffQuery<List<string>>('/time-zones', {
    staleTime: 'static',
  });
  const [query, setQuery] = useState('');
  const matches =
    timeZones.data && searchTimeZones(timeZones.data.items, query);

  const renderTimeZone = (timeZone: string): ReactElement => (
    <InfoRow
      key={timeZone}
      icon="globe"
      text={formatTimeZone(timeZone)}
      onPress={() => {
        onChoose(timeZone);
        onClose();
      }}
    />
  );

  return (
    <Dialog
      title="Time zone"
      onClose={onClose}
      buttons={<Button kind="secondary" label="Cancel" onPress={onClose} />}>
      <TextField
        search
        autoFocus
        label="Search by city"
        value={query}
        onChangeText={setQuery}
      />
      {matches ? (
        <FirstFew items={matches} renderItem={renderTimeZone} />
      ) : (
        <Loading what="time zones" query={timeZones} />
      )}
      {matches?.length === 0 && (
        <AppText variant="empty">
          Zones are named after large cities. Try the capital, or the largest
          city that keeps the same time.
        </AppText>
      )}
    </Dialog>
  );
};

export default TimeZoneDialog;
