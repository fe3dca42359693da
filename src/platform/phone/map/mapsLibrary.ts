import type MapView from 'react-native-maps';
import type {LatLng, Marker, Polyline} from 'react-native-maps';
import type {LatLon} from '../../../../core/geo';

export type MapsLibrary = {
  MapView: typeof MapView;
  Marker: typeof Marker;
  Polyline: typeof Polyline;
};

/** Google's map anchors a marker at its foot unless told. Apple's always centres it. */
export const CENTRE = {x: 0.5, y: 0.5};

export const toLatLng = ({lat, lon}: LatLon): LatLng => ({
  latitude: lat,
  longitude: lon,
});

/** The lowest zIndex of each. */
export const LAYERS = {route: 0, trail: 2, signs: 4, labels: 5, pins: 6};
