import {useRef} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MapMarker, MapMarkerProps} from 'react-native-maps';
import {CENTRE} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';

type DrawnMarkerProps = MapMarkerProps & {maps: MapsLibrary};

/**
 * A marker made of views. Android copies them to a bitmap once they are laid out, and not on every
 * frame, so a marker with new content needs a new key.
 */
const DrawnMarker = ({
  maps: {Marker},
  style,
  children,
  ...marker
}: DrawnMarkerProps): ReactElement => {
  const drawn = useRef<MapMarker>(null);
  return (
    <Marker {...marker} ref={drawn} anchor={CENTRE} tracksViewChanges={false}>
      <View
        collapsable={false}
        style={style}
        onLayout={() => drawn.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
};

export default DrawnMarker;
