import {memo} from 'react';
import type {ReactElement} from 'react';
import type {ImageRequireSource} from 'react-native';
import type {Marker} from '../../../../core/api/participants';
import {labelWidth} from '../../../live/map/labelSpace';
import {markerTones, tones} from '../../../theme';
import type {MapPin} from '../../mapPort';
import DrawnMarker from './DrawnMarker';
import {CENTRE, LAYERS, toLatLng} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';
import MapTag from './MapTag';

type PinMarkerProps = MapPin & {
  maps: MapsLibrary;
  zIndex: number;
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

const LABEL_GAP = 18;

const PinMarker = ({
  maps,
  zIndex,
  onPress,
  ...pin
}: PinMarkerProps): ReactElement => {
  const {ink, tint} = tones[markerTones[pin.marker]];
  const placing = {
    coordinate: toLatLng(pin),
    anchor: CENTRE,
    tracksViewChanges: false,
    zIndex,
    onPress: () => onPress(pin.participantId),
  };
  return (
    <>
      {pin.selected && <maps.Marker {...placing} image={selectionRing} />}
      {pin.label !== undefined && (
        <DrawnMarker
          key={`${pin.marker} ${pin.label}`}
          {...placing}
          maps={maps}
          // Under every pin, so that no label hides a runner.
          zIndex={LAYERS.labels}
          // The view is centred on the position, so a blank as wide as the tag puts it to the right.
          style={{paddingLeft: labelWidth(pin.label) + 2 * LABEL_GAP}}>
          <MapTag text={pin.label} ink={ink} ground={tint} />
        </DrawnMarker>
      )}
      <maps.Marker
        {...placing}
        image={images[pin.marker]}
        accessibilityLabel={pin.label}
      />
    </>
  );
};

export default memo(PinMarker);
