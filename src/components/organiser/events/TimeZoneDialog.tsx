import {useState} from 'react';
import type {ReactElement} from 'react';
import type {List} from '../../../../core/api/common';
import {foldText} from '../../../../core/foldText';
import {useStaffQuery} from '../../../api/staffQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Dialog from '../../Dialog';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import TextField from '../../TextField';
import FirstFew from '../FirstFew';
import {zoneText} from '../wallClock';

type TimeZoneDialogProps = {onChoose(zone: string): void; onClose(): void};

const TimeZoneDialog = ({
  onChoose,
  onClose,
}: TimeZoneDialogProps): ReactElement => {
  const zones = useStaffQuery<List<string>>('/time-zones', {
    staleTime: 'static',
  });
  const [query, setQuery] = useState('');
  const sought = foldText(zoneText(query.trim()));
  const found = zones.data?.items.filter(zone =>
    foldText(zoneText(zone)).includes(sought),
  );

  const renderZone = (zone: string): ReactElement => (
    <InfoRow
      key={zone}
      icon="globe"
      text={zoneText(zone)}
      onPress={() => {
        onChoose(zone);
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
      {found ? (
        <FirstFew items={found} renderItem={renderZone} />
      ) : (
        <Loading what="time zones" query={zones} />
      )}
      {found?.length === 0 && (
        <AppText variant="empty">
          Zones are named after large cities. Try the capital, or the largest
          city that keeps the same time.
        </AppText>
      )}
    </Dialog>
  );
};

export default TimeZoneDialog;
