import type {ReactElement} from 'react';
import type {Marker, Participant} from '../../../core/api/participants';
import {markerWords} from '../../live/words';
import {markerTones} from '../../theme';
import Chip from '../Chip';
import type {IconName} from '../Icon';

const ICONS: Record<Marker, IconName> = {
  sos: 'exclamation-circle',
  off_route: 'exclamation-triangle',
  not_moving: 'pause',
  stale: 'square',
  active: 'circle',
  idle: 'circle-o',
};

type StateChipsProps = {
  marker: Marker;
  routeStatus?: Participant['routeStatus'];
};

const renderChip = (marker: Marker): ReactElement => (
  <Chip
    label={markerWords[marker]}
    tone={markerTones[marker]}
    icon={ICONS[marker]}
  />
);

/** A more urgent state does not hide that someone was last seen off the route. */
const StateChips = ({marker, routeStatus}: StateChipsProps): ReactElement => (
  <>
    {renderChip(marker)}
    {routeStatus === 'off' &&
      (marker === 'stale' || marker === 'sos') &&
      renderChip('off_route')}
  </>
);

export default StateChips;
