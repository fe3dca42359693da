import {memo} from 'react';
import type {ReactElement} from 'react';
import type {ImageRequireSource} from 'react-native';
import type {Marker} from '../../../../core/api/participants';
import {estimateLabelWidth} from '../../../live/map/labelCollisions';
import {markerTones, tones} from '../../../theme';
import type {MapPin} from '../../mapPort';
import DrawnMarker from './DrawnMarker';
import {CENTRE, LAYERS, toLatLng} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';
import MapTag from './MapTag';

type PinMarkerProps = MapPin & {
  maps: MapsLibrary;
  onPress(participantId: string): void;
};

// Android's own pins keep only a colour's hue, which would turn stale grey into SOS red.
const images: Record<Marker, ImageRequireSource> = {
  sos: require('../../../assets/markers/sos.png'),
  stale: require('../../../assets/markers/stale.png'),
  off_route: require('../../../assets/markers/off_route.png'),
  not_moving: require('../../../assets/markers/not_moving.png'),
  active: require('../../../assets/markers/active.png'),
  idle: require('../../../assets/markers/idle.png'),
};
const selectionRing = require('../../../assets/markers/selected.png');

const LABEL_OFFSET = 14;

const PinMarker = ({maps, onPress, ...pin}: PinMarkerProps): ReactElement => {
  const {ink, tint} = tones[markerTones[pin.marker]];
  const markerProps = {
    coordinate: toLatLng(pin),
    anchor: CENTRE,
    tracksViewChanges: false,
    zIndex: LAYERS.pins + pin.layer,
    onPress: () => onPress(pin.participantId),
  };
  const labelDirection = pin.labelSide === 'right' ? 1 : -1;
  return (
    <>
      {pin.selected && <maps.Marker {...markerProps} image={selectionRing} />}
      {pin.label !== undefined && (
        <DrawnMarker
          key={`${pin.marker} ${pin.label} ${pin.labelSide}`}
          {...markerProps}
          maps={maps}
          // Under every pin, so that no label hides a runner.
          zIndex={LAYERS.labels}
          offsetX={
            labelDirection * (estimateLabelWidth(pin.label) / 2 + LABEL_OFFSET)
          }
          offsetY={0}>
          <MapTag text={pin.label} ink={ink} ground={tint} />
        </DrawnMarker>
      )}
      <maps.Marker
        {...markerProps}
        image={images[pin.marker]}
        accessibilityLabel={pin.label}
      />
    </>
  );
};

export default memo(PinMarker);
