import type {ReactElement} from 'react';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {lengthText} from '../../../../core/format';
import {isLowBattery} from '../../../../core/rules/battery';
import Cluster from '../../Cluster';
import StatTile from '../../StatTile';

const UNKNOWN = 'Unknown';

type FixTilesProps = {person: ParticipantDetail};

const FixTiles = ({person}: FixTilesProps): ReactElement => {
  const {accuracyM, speedMs, lastBattery} = person;
  const hasLowBattery = isLowBattery(lastBattery);
  return (
    <Cluster>
      <StatTile
        across={3}
        icon="bullseye"
        label="Accuracy"
        value={accuracyM === null ? UNKNOWN : `±${lengthText(accuracyM)}`}
      />
      <StatTile
        across={3}
        icon="tachometer"
        label="Speed"
        value={
          speedMs === null ? UNKNOWN : `${(speedMs * 3.6).toFixed(1)} km/h`
        }
      />
      <StatTile
        across={3}
        icon={hasLowBattery ? 'battery-1' : 'battery-3'}
        label={hasLowBattery ? 'Low battery' : 'Battery'}
        value={lastBattery === null ? UNKNOWN : `${lastBattery}%`}
      />
    </Cluster>
  );
};

export default FixTiles;
