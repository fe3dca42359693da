import type {ReactElement} from 'react';
import {eventTimeText, numberText} from '../../../core/format';
import {isLowBattery} from '../../../core/rules/battery';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Entry} from '../../tasks/session';
import Cluster from '../Cluster';
import StatTile from '../StatTile';

type TrackingTilesProps = {entry: Entry};

const TrackingTiles = ({entry}: TrackingTilesProps): ReactElement => {
  const {lastFix, queued, readiness} = useTrackerState();
  const battery = readiness?.battery ?? null;
  return (
    <Cluster>
      <StatTile
        across={3}
        icon="crosshairs"
        label="Last fix"
        value={lastFix ? eventTimeText(entry, lastFix.at, 'HH:mm:ss') : 'None'}
      />
      <StatTile
        across={3}
        icon="cloud-upload"
        label="Points queued"
        value={numberText(queued)}
      />
      <StatTile
        across={3}
        icon={isLowBattery(battery) ? 'battery-1' : 'battery-3'}
        label="Battery"
        value={battery === null ? 'Unknown' : `${battery}%`}
      />
    </Cluster>
  );
};

export default TrackingTiles;
