import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {CSSProperties, ReactElement, RefObject} from 'react';
import type {ConsoleSettings} from '../../core/api/staff';
import {useStaffQuery} from '../../src/api/staffQueries';
import type {
  Bounds,
  MapPin,
  MapSign,
  MapSurfaceProps,
} from '../../src/platform/mapPort';
import {colors, fonts, MIN_TARGET, radii, shadow} from '../../src/theme';
import './LeafletMap.css';
import {
  addSigns,
  createGroundLayer,
  linesLayer,
  PANES,
} from './LeafletMapCourse';
import {addPins} from './LeafletMapPins';

type Surface = {
  map: L.Map;
  showPins(pins: MapPin[]): void;
  showSigns(signs: MapSign[]): void;
  fitBounds(bounds: Bounds): void;
};

/** Just above Leaflet's own pane for lines. */
const FIRST_PANE_Z = 410;

const createSurface = (
  element: HTMLElement,
  {
    onPinPress,
    onViewportChange,
  }: Pick<MapSurfaceProps, 'onPinPress' | 'onViewportChange'>,
): Surface => {
  const map = L.map(element, {
    center: [0, 0],
    zoom: 3.5,
    minZoom: 3,
    maxZoom: 19,
    zoomSnap: 0.25,
    zoomControl: false,
    fadeAnimation: false,
    trackResize: false,
  });
  map.attributionControl.setPrefix(false);
  L.control.zoom({position: 'bottomright'}).addTo(map);
  L.control.scale({imperial: false}).addTo(map);
  Object.values(PANES).forEach((name, index) => {
    map.createPane(name).style.zIndex = String(FIRST_PANE_Z + index);
  });

  map.on('moveend', () => {
    const bounds = map.getBounds();
    onViewportChange({
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
      width: map.getSize().x,
      height: map.getSize().y,
    });
  });

  // Fitted again after each resize until the user moves the map. A hidden map has no size to fit.
  let focusBounds: Bounds | null = null;
  map.on('movestart', () => (focusBounds = null));
  const applySize = (): void => {
    if (element.clientWidth === 0 || element.clientHeight === 0) {
      return;
    }
    const bounds = focusBounds;
    map.invalidateSize({animate: false});
    if (bounds) {
      const {south, west, north, east} = bounds;
      const padding = Math.min(element.clientWidth, element.clientHeight) / 12;
      map.fitBounds(L.latLngBounds([south, west], [north, east]), {
        padding: [padding, padding],
        animate: false,
      });
      // `fitBounds` fires `movestart` too.
      focusBounds = bounds;
    }
  };
  const resizeObserver = new ResizeObserver(applySize);
  resizeObserver.observe(element);
  map.on('unload', () => resizeObserver.disconnect());

  return {
    map,
    showPins: addPins(map, onPinPress),
    showSigns: addSigns(map),
    fitBounds(bounds) {
      focusBounds = bounds;
      applySize();
    },
  };
};

const useLayer = <Content,>(
  surface: RefObject<Surface | null>,
  createLayer: (content: Content) => L.Layer,
  content: Content,
): void =>
  useEffect(() => {
    const layer = createLayer(content).addTo(surface.current!.map);
    return () => {
      layer.remove();
    };
  }, [surface, createLayer, content]);

const LeafletMap = ({
  lines,
  signs,
  pins,
  focus,
  onViewportChange,
  onPinPress,
}: MapSurfaceProps): ReactElement => {
  const element = useRef<HTMLDivElement>(null);
  const surface = useRef<Surface>(null);
  const settings = useStaffQuery<ConsoleSettings>('/settings', {
    staleTime: 'static',
  });
  const handlePinPress = useEffectEvent(onPinPress);
  const handleViewportChange = useEffectEvent(onViewportChange);

  useEffect(() => {
    const created = createSurface(element.current!, {
      onPinPress: id => handlePinPress(id),
      onViewportChange: viewport => handleViewportChange(viewport),
    });
    surface.current = created;
    return () => {
      created.map.remove();
    };
  }, []);

  useEffect(() => {
    if (focus) {
      surface.current!.fitBounds(focus);
    }
  }, [focus]);

  useLayer(surface, createGroundLayer, settings.data);
  useLayer(surface, linesLayer, lines);
  useEffect(() => surface.current!.showSigns(signs), [signs]);
  useEffect(() => surface.current!.showPins(pins), [pins]);

  return <div ref={element} role="region" aria-label="Map" style={themed} />;
};

/** Hands the theme to LeafletMap.css. */
const themed = {
  '--navy': colors.navy,
  '--white': colors.white,
  '--ground': colors.row,
  '--grid': colors.track,
  '--hero': colors.hero,
  '--muted': colors.muted,
  '--semibold': fonts.semibold,
  '--bold': fonts.bold,
  '--italic': fonts.italic,
  '--radius': `${radii.small}px`,
  '--target': `${MIN_TARGET}px`,
  '--shadow': shadow.boxShadow,
} as CSSProperties;

export default LeafletMap;
