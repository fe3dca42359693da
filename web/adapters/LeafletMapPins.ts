import L from 'leaflet';
import type {Marker} from '../../core/api/participants';
import {markerShapes} from '../../src/live/map/markerShapes';
import {isUrgent} from '../../src/live/map/thinCrowd';
import type {MapPin} from '../../src/platform/mapPort';
import {colors, markerTones, MIN_TARGET, tones} from '../../src/theme';
import {PANES, textIcon} from './LeafletMapCourse';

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
const addLabel = (map: L.Map, pin: MapPin, onPress: () => void): L.Marker => {
  const {icon, words} = textIcon('map-pin', pin.label!);
  const {fill, onFill, ink, tint} = tones[markerTones[pin.marker]];
  const loud = isUrgent(pin.marker);
  words.dataset.marker = pin.marker;
  words.style.color = loud ? onFill : ink;
  words.style.background = loud ? fill : tint;
  words.style.borderColor = ink;
  words.style[pin.labelSide === 'right' ? 'left' : 'right'] =
    `${(loud ? 16 : 10) + (pin.selected ? 7 : 0)}px`;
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
    })
    .addTo(map);
};

/** Puts the runners on a map. Returns the function that shows the newest pins. */
export const addPins = (
  map: L.Map,
  onPress: (participantId: string) => void,
): ((pins: MapPin[]) => void) => {
  const paintCrowd = addSheet(map, PANES.crowd);
  const paintNoted = addSheet(map, PANES.noted);
  let shown: MapPin[] = [];
  let labels = new Map<string, L.Marker>();
  let zooming = false;

  const isNoted = (pin: MapPin): boolean =>
    pin.label !== undefined || isUrgent(pin.marker);

  const placeLabels = (): void => {
    const earlier = labels;
    labels = new Map();
    for (const pin of shown.filter(({label}) => label !== undefined)) {
      const key = [
        pin.participantId,
        pin.label,
        pin.labelSide,
        pin.selected,
      ].join();
      labels.set(
        key,
        earlier.get(key)?.setLatLng([pin.lat, pin.lon]) ??
          addLabel(map, pin, () => onPress(pin.participantId)),
      );
      earlier.delete(key);
    }
    earlier.forEach(label => label.remove());
  };

  const draw = (): void => {
    if (!zooming) {
      paintCrowd(shown.filter(pin => !isNoted(pin)));
      paintNoted(shown.filter(isNoted));
      placeLabels();
    }
  };

  /** The nearest pin within a thumb's reach. An urgent one is larger, so it reaches further. */
  const pinAt = (point: L.Point): MapPin | undefined => {
    let nearest: MapPin | undefined;
    let reach = MIN_TARGET / 2;
    for (const pin of shown) {
      const gap =
        map.latLngToContainerPoint([pin.lat, pin.lon]).distanceTo(point) -
        (isUrgent(pin.marker) ? 10 : 0);
      if (gap <= reach) {
        [nearest, reach] = [pin, gap];
      }
    }
    return nearest;
  };

  map
    .on('zoomstart', () => (zooming = true))
    .on('zoomend', () => (zooming = false))
    .on('moveend', draw)
    .on('mousemove', ({containerPoint}) => {
      map.getContainer().style.cursor = pinAt(containerPoint) ? 'pointer' : '';
    })
    .on('click', ({containerPoint}) => {
      const pin = pinAt(containerPoint);
      if (pin) {
        onPress(pin.participantId);
      }
    });

  return pins => {
    shown = pins;
    draw();
  };
};
