import type {MapPin, Viewport} from '../../platform/mapPort';
import {
  boxesOverlap,
  CollisionIndex,
  estimateLabelWidth,
  getSquareBox,
  isBoxInside,
  LABEL_HEIGHT,
} from './labelCollisions';
import type {Box} from './labelCollisions';

const MAX_LABEL_COUNT = 120;
const PIN_SIZE = 20;
/** In screen points, from the centre of a pin to the near edge of its label. */
const LABEL_OFFSET = 16;

export const getPinBox = (pin: MapPin, viewport: Viewport): Box =>
  getSquareBox(viewport, pin, PIN_SIZE);

export const getLabelBox = (
  pin: MapPin,
  side: MapPin['labelSide'],
  viewport: Viewport,
): Box => {
  const {x, y} = getPinBox(pin, viewport);
  const width = estimateLabelWidth(pin.label ?? '');
  const offsetX = (side === 'right' ? 1 : -1) * (LABEL_OFFSET + width / 2);
  return {x: x + offsetX, y, width, height: LABEL_HEIGHT};
};

/**
 * Assigns each label a side where it overlaps no other label, labelled pin or viewport
 * edge, and removes a label that has none. Earlier `pins` have priority. The label of
 * an SOS or of the selected pin is never removed.
 */
export const placeLabels = (pins: MapPin[], viewport: Viewport): MapPin[] => {
  const collisions = new CollisionIndex(viewport);
  const candidates = new Set(
    pins.filter(pin => pin.label !== undefined).slice(0, MAX_LABEL_COUNT),
  );
  for (const pin of candidates) {
    collisions.insertBox(getPinBox(pin, viewport));
  }

  const pinBoxes = pins.map(pin => getPinBox(pin, viewport));
  const coversPin = (box: Box): boolean =>
    pinBoxes.some(pinBox => boxesOverlap(box, pinBox));

  return pins.map(pin => {
    if (pin.label === undefined) {
      return pin;
    }
    const visibleSides = (['right', 'left'] as const).filter(side =>
      isBoxInside(viewport, getLabelBox(pin, side, viewport)),
    );
    // An off-route pin lies beside the other runners, so its label can point away from them.
    if (
      pin.marker === 'off_route' &&
      candidates.has(pin) &&
      coversPin(getLabelBox(pin, 'right', viewport))
    ) {
      visibleSides.reverse();
    }
    const freeSide =
      candidates.has(pin) &&
      visibleSides.find(side =>
        collisions.tryInsertBox(getLabelBox(pin, side, viewport)),
      );
    if (freeSide) {
      return {...pin, labelSide: freeSide};
    }
    return pin.selected || pin.marker === 'sos'
      ? {...pin, labelSide: visibleSides[0] ?? 'right'}
      : {...pin, label: undefined};
  });
};
