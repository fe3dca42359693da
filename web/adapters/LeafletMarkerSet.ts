import type L from 'leaflet';
import type {LatLon} from '../../core/geo';

/**
 * Returns a function that reconciles the markers on `map` with a list of items.
 * An item whose key is unchanged keeps its element, and therefore its keyboard focus.
 */
export const createMarkerSet = <Item extends LatLon>(
  map: L.Map,
  getKey: (item: Item) => string,
  createMarker: (item: Item) => L.Marker,
): ((items: Item[]) => void) => {
  const markersByKey = new Map<string, L.Marker>();
  return items => {
    const itemsByKey = new Map(items.map(item => [getKey(item), item]));
    for (const [key, marker] of markersByKey) {
      if (!itemsByKey.has(key)) {
        marker.remove();
        markersByKey.delete(key);
      }
    }
    for (const [key, item] of itemsByKey) {
      const marker = markersByKey.get(key);
      if (marker) {
        marker.setLatLng([item.lat, item.lon]);
      } else {
        markersByKey.set(key, createMarker(item).addTo(map));
      }
    }
  };
};
