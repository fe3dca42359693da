import type {ComponentType} from 'react';
import type {MapSurfaceProps} from '../../mapPort';
import type {MapsLibrary} from './mapsLibrary';
import NoMapsKey from './NoMapsKey';
import PhoneMap from './PhoneMap';

/** On Android, mounting a map in a build with no key crashes the app. */
export const createMapSurface = (
  maps: MapsLibrary,
  canShowMap: boolean,
): ComponentType<MapSurfaceProps> =>
  canShowMap ? props => <PhoneMap {...props} maps={maps} /> : NoMapsKey;
