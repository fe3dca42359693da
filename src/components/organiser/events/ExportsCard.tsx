import type {ReactElement} from 'react';
import {useDownload} from '../../../api/eventQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';

type ExportsCardProps = {eventId: string};

const ExportsCard = ({eventId}: ExportsCardProps): ReactElement => {
  const download = useDownload();
  return (
    <Card title="Records">
      <AppText>
        Everyone’s race status, and the incident log, as CSV files. A trail is
        exported from that participant’s page.
      </AppText>
      <Failure error={download.error} />
      <Cluster>
        <Button
          kind="secondary"
          icon="download"
          label="Roll call"
          spokenLabel="Export the roll call"
          onPress={() => download.mutate(`/events/${eventId}/roll-call.csv`)}
        />
        <Button
          kind="secondary"
          icon="download"
          label="Incident log"
          spokenLabel="Export the incident log"
          onPress={() => download.mutate(`/events/${eventId}/log.csv`)}
        />
      </Cluster>
    </Card>
  );
};

export default ExportsCard;
