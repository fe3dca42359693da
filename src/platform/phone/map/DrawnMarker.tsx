import {useRef} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MapMarker, MapMarkerProps} from 'react-native-maps';
import {CENTRE} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';

type DrawnMarkerProps = MapMarkerProps & {
  maps: MapsLibrary;
  /** In screen points, from `coordinate` to the centre of the children. */
  offsetX: number;
  offsetY: number;
};

/**
 * A marker made of views. Android copies them to a bitmap once they are laid out, and not on every
 * frame, so a marker with new content needs a new key.
 */
const DrawnMarker = ({
  maps: {Marker},
  offsetX,
  offsetY,
  children,
  ...marker
}: DrawnMarkerProps): ReactElement => {
  const markerRef = useRef<MapMarker>(null);
  // Apple's map always centres the view on `coordinate`, so padding one side shifts the content.
  const padding = {
    paddingLeft: Math.max(0, 2 * offsetX),
    paddingRight: Math.max(0, -2 * offsetX),
    paddingTop: Math.max(0, 2 * offsetY),
    paddingBottom: Math.max(0, -2 * offsetY),
  };
  return (
    <Marker
      {...marker}
      ref={markerRef}
      anchor={CENTRE}
      tracksViewChanges={false}>
      <View
        collapsable={false}
        style={padding}
        onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
};

export default DrawnMarker;
