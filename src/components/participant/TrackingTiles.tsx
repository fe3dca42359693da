import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {formatEventTime, numberText} from '../../../core/format';
import {isLowBattery} from '../../../core/rules/battery';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Entry} from '../../tasks/session';
import Cluster from '../Cluster';
import StatTile from '../StatTile';

/** Above this font scale, HH:mm:ss does not fit a third of a 360-point screen. */
const MAX_THREE_TILE_FONT_SCALE = 1.2;

type TrackingTilesProps = {entry: Entry};

const TrackingTiles = ({entry}: TrackingTilesProps): ReactElement => {
  const {lastFix, queued, readiness} = useTrackerState();
  const battery = readiness?.battery ?? null;
  const tilesPerRow =
    useWindowDimensions().fontScale > MAX_THREE_TILE_FONT_SCALE ? 2 : 3;
  return (
    <Cluster>
      <StatTile
        across={tilesPerRow}
        icon="crosshairs"
        label="Last fix"
        value={
          lastFix ? formatEventTime(entry, lastFix.at, 'HH:mm:ss') : 'None'
        }
      />
      <StatTile
        across={tilesPerRow}
        icon="cloud-upload"
        label="Points queued"
        value={numberText(queued)}
      />
      <StatTile
        across={tilesPerRow}
        icon={isLowBattery(battery) ? 'battery-1' : 'battery-3'}
        label="Battery"
        value={battery === null ? 'Unknown' : `${battery}%`}
      />
    </Cluster>
  );
};

export default TrackingTiles;
