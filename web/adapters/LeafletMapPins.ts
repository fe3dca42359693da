import L from 'leaflet';
import type {Marker} from '../../core/api/participants';
import {markerShapes} from '../../src/live/map/markerShapes';
import {isUrgent, MIN_REQUIRED_LAYER} from '../../src/live/map/buildPins';
import type {MapPin} from '../../src/platform/mapPort';
import {colors, markerTones, MIN_TARGET, tones} from '../../src/theme';
import {createTextIcon, PANES} from './LeafletMapCourse';
import {createMarkerSet} from './LeafletMarkerSet';

const SPRITE_SIZE = 48;

/** Copying a picture is several times faster than stroking its shape again. */
const paintSprite = (marker: Marker, selected: boolean): HTMLCanvasElement => {
  const sprite = document.createElement('canvas');
  sprite.width = sprite.height = SPRITE_SIZE * 2;
  const pen = sprite.getContext('2d')!;
  pen.setTransform(2, 0, 0, 2, SPRITE_SIZE, SPRITE_SIZE);
  pen.lineJoin = 'round';
  const outline = (path: Path2D, color: string, width: number): void => {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.stroke(path);
  };
  if (selected) {
    const ring = new Path2D();
    ring.arc(0, 0, isUrgent(marker) ? 18 : 12, 0, 2 * Math.PI);
    outline(ring, colors.white, 6);
    outline(ring, colors.navy, 3);
  }
  const {fill, ink} = tones[markerTones[marker]];
  const shape = new Path2D(markerShapes[marker]);
  outline(shape, colors.white, 4.5);
  pen.fillStyle = fill;
  pen.fill(shape);
  outline(shape, ink, 2);
  return sprite;
};

const sprites: Record<string, HTMLCanvasElement> = {};
const spriteOf = ({marker, selected}: MapPin): HTMLCanvasElement =>
  (sprites[`${marker} ${selected}`] ??= paintSprite(marker, selected));

/** A canvas that covers the map. Returns the function that paints it. */
const addSheet = (map: L.Map, pane: string): ((pins: MapPin[]) => void) => {
  const canvas = L.DomUtil.create(
    'canvas',
    'leaflet-zoom-animated map-sheet',
    map.getPane(pane),
  );
  const pen = canvas.getContext('2d')!;
  let corner = map.containerPointToLatLng([0, 0]);
  let paintedZoom = map.getZoom();

  map.on('zoomanim', ({center, zoom}) => {
    const onScreen = map
      .project(corner, zoom)
      .subtract(map.project(center, zoom))
      .add(map.getSize().divideBy(2));
    L.DomUtil.setTransform(
      canvas,
      map.containerPointToLayerPoint(onScreen),
      map.getZoomScale(zoom, paintedZoom),
    );
  });

  return pins => {
    // An empty canvas would still be composited over the whole map.
    canvas.hidden = pins.length === 0;
    if (canvas.hidden) {
      return;
    }
    const size = map.getSize();
    corner = map.containerPointToLatLng([0, 0]);
    paintedZoom = map.getZoom();
    L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    canvas.style.width = `${size.x}px`;
    pen.scale(devicePixelRatio, devicePixelRatio);
    pen.translate(-SPRITE_SIZE / 2, -SPRITE_SIZE / 2);
    for (const pin of pins) {
      const {x, y} = map.latLngToContainerPoint([pin.lat, pin.lon]);
      pen.drawImage(spriteOf(pin), x, y, SPRITE_SIZE, SPRITE_SIZE);
    }
  };
};

/** Labels are elements, so that a keyboard and a screen reader reach them. */
const createLabelMarker = (pin: MapPin, onPress: () => void): L.Marker => {
  const {icon, textElement} = createTextIcon('map-pin', pin.label!);
  const {fill, onFill, ink, tint} = tones[markerTones[pin.marker]];
  const urgent = isUrgent(pin.marker);
  textElement.dataset.marker = pin.marker;
  textElement.style.color = urgent ? onFill : ink;
  textElement.style.background = urgent ? fill : tint;
  textElement.style.borderColor = ink;
  textElement.style[pin.labelSide === 'right' ? 'left' : 'right'] =
    `${(urgent ? 16 : 10) + (pin.selected ? 7 : 0)}px`;
  return L.marker([pin.lat, pin.lon], {
    icon,
    pane: PANES.labels,
    zIndexOffset: (pin.marker === 'sos' ? 2000 : 0) + (pin.selected ? 1000 : 0),
    autoPanOnFocus: false,
  })
    .on('click', onPress)
    .on('keypress', ({originalEvent: {key}}) => {
      if (key === 'Enter' || key === ' ') {
        onPress();
      }
    });
};

/** Puts the runners on a map. Returns the function that shows the newest pins. */
export const addPins = (
  map: L.Map,
  onPress: (participantId: string) => void,
): ((pins: MapPin[]) => void) => {
  const paintCrowd = addSheet(map, PANES.crowd);
  const paintPriority = addSheet(map, PANES.priority);
  const updateLabels = createMarkerSet<MapPin>(
    map,
    pin => [pin.participantId, pin.label, pin.labelSide, pin.selected].join(),
    pin => createLabelMarker(pin, () => onPress(pin.participantId)),
  );
  let currentPins: MapPin[] = [];
  let zooming = false;

  const hasPriority = (pin: MapPin): boolean => pin.layer >= MIN_REQUIRED_LAYER;

  const draw = (): void => {
    if (!zooming) {
      paintCrowd(currentPins.filter(pin => !hasPriority(pin)));
      paintPriority(currentPins.filter(hasPriority));
      updateLabels(currentPins.filter(({label}) => label !== undefined));
    }
  };

  /** Returns the nearest pin within half a touch target of `point`. Urgent pins have a larger radius. */
  const findPinAt = (point: L.Point): MapPin | undefined => {
    let nearest: MapPin | undefined;
    let minDistance = MIN_TARGET / 2;
    for (const pin of currentPins) {
      const distance =
        map.latLngToContainerPoint([pin.lat, pin.lon]).distanceTo(point) -
        (isUrgent(pin.marker) ? 10 : 0);
      if (distance <= minDistance) {
        [nearest, minDistance] = [pin, distance];
      }
    }
    return nearest;
  };

  map
    .on('zoomstart', () => (zooming = true))
    .on('zoomend', () => (zooming = false))
    .on('moveend', draw)
    .on('mousemove', ({containerPoint}) => {
      map.getContainer().style.cursor = findPinAt(containerPoint)
        ? 'pointer'
        : '';
    })
    .on('click', ({containerPoint}) => {
      const pin = findPinAt(containerPoint);
      if (pin) {
        onPress(pin.participantId);
      }
    });

  return pins => {
    currentPins = pins;
    draw();
  };
};
