import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type MapView from 'react-native-maps';
import type {MapSurfaceProps} from '../../mapPort';
import CourseLine from './CourseLine';
import type {MapsLibrary} from './mapsLibrary';
import PinMarker from './PinMarker';
import {boundsOfRegion, regionAround} from './region';
import SignMarker from './SignMarker';

type PhoneMapProps = MapSurfaceProps & {maps: MapsLibrary};

const MOVE_MS = 300;

const PhoneMap = ({
  maps,
  lines,
  signs,
  pins,
  focus,
  onViewportChange,
  onPinPress,
}: PhoneMapProps): ReactElement => {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(focus ? regionAround(focus) : undefined);
  const [region, setRegion] = useState(initialRegion);
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [ready, setReady] = useState(false);
  const laidOut = width > 0 && height > 0;

  // Google's map throws if moved before it has a size, and ignores a move before it is ready.
  useEffect(() => {
    if (focus && laidOut && ready) {
      map.current?.animateToRegion(regionAround(focus), MOVE_MS);
    }
  }, [focus, laidOut, ready]);

  const reportViewport = useEffectEvent(onViewportChange);
  useEffect(() => {
    if (region && laidOut) {
      reportViewport({...boundsOfRegion(region), width, height});
    }
  }, [region, laidOut, width, height]);

  // A marker whose child index changes is removed and added again, which flickers.
  const sortedPins = [...pins].sort((a, b) =>
    a.participantId < b.participantId ? -1 : 1,
  );

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <maps.MapView
        ref={map}
        style={styles.fill}
        initialRegion={initialRegion}
        // A viewport and an arrow's heading both take north to be up.
        rotateEnabled={false}
        pitchEnabled={false}
        // The toolbar would hand a runner's position to Google Maps.
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        userInterfaceStyle="light"
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={shown => setRegion(shown)}>
        {lines.map(({key, ...line}) => (
          <CourseLine key={key} {...line} maps={maps} />
        ))}
        {signs.map(({key, ...sign}) => (
          <SignMarker key={key} {...sign} maps={maps} />
        ))}
        {sortedPins.map(pin => (
          <PinMarker
            // Android reads a marker's zIndex only when it creates the marker.
            key={`${pin.participantId} ${pin.layer}`}
            {...pin}
            maps={maps}
            onPress={onPinPress}
          />
        ))}
      </maps.MapView>
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default PhoneMap;
