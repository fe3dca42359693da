import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import {colors, tones} from '../../../theme';
import type {MapSign} from '../../mapPort';
import DrawnMarker from './DrawnMarker';
import {LAYERS, toLatLng} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';
import MapTag from './MapTag';

type SignMarkerProps = Omit<MapSign, 'key'> & {maps: MapsLibrary};

const tagColors = {
  start: {ink: colors.white, ground: colors.navy},
  finish: {ink: colors.white, ground: colors.navy},
  kilometre: {ink: colors.navy, ground: colors.white},
  waypoint: {ink: colors.white, ground: colors.hero},
  place: {ink: tones.quiet.ink, ground: colors.white},
};

const SignMarker = ({
  maps,
  kind,
  text,
  heading = 0,
  offsetX,
  offsetY,
  ...position
}: SignMarkerProps): ReactElement => (
  <DrawnMarker
    key={`${kind} ${text} ${heading} ${offsetX} ${offsetY}`}
    maps={maps}
    coordinate={toLatLng(position)}
    offsetX={offsetX}
    offsetY={offsetY}
    zIndex={LAYERS.signs}>
    {kind === 'arrow' ? (
      // Apple's map ignores a marker's own rotation.
      <View style={[styles.disc, {transform: [{rotate: `${heading}deg`}]}]}>
        <Icon name="chevron-up" size={9} color={colors.white} />
      </View>
    ) : (
      <MapTag text={text} {...tagColors[kind]} />
    )}
  </DrawnMarker>
);

const styles = StyleSheet.create({
  disc: {
    width: 16,
    height: 16,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});

export default memo(SignMarker);
