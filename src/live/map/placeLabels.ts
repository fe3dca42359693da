import type {MapPin, Viewport} from '../../platform/mapPort';
import {
  CollisionIndex,
  estimateLabelWidth,
  LABEL_HEIGHT,
} from './labelCollisions';
import type {Box} from './labelCollisions';
import {screenX, screenY} from './viewport';

const MAX_LABEL_COUNT = 120;
const PIN_SIZE = 16;
/** In screen points, from the centre of a pin to the near edge of its label. */
const LABEL_OFFSET = 16;

/**
 * Assigns each label a side where it overlaps no other label, labelled pin or viewport
 * edge, and removes a label that has none. Earlier `pins` have priority. The label of
 * an SOS or of the selected pin is never removed.
 */
export const placeLabels = (pins: MapPin[], viewport: Viewport): MapPin[] => {
  const collisions = new CollisionIndex();
  const candidates = new Set(
    pins.filter(pin => pin.label !== undefined).slice(0, MAX_LABEL_COUNT),
  );
  for (const pin of candidates) {
    collisions.insertBox({
      x: screenX(viewport, pin),
      y: screenY(viewport, pin),
      width: PIN_SIZE,
      height: PIN_SIZE,
    });
  }

  return pins.map(pin => {
    if (pin.label === undefined) {
      return pin;
    }
    const x = screenX(viewport, pin);
    const width = estimateLabelWidth(pin.label);
    const getLabelBox = (side: MapPin['labelSide']): Box => ({
      x: x + (side === 'right' ? 1 : -1) * (LABEL_OFFSET + width / 2),
      y: screenY(viewport, pin),
      width,
      height: LABEL_HEIGHT,
    });
    const edgeDistance = {right: viewport.width - x, left: x};
    const visibleSides = (['right', 'left'] as const).filter(
      side => edgeDistance[side] >= LABEL_OFFSET + width,
    );
    const freeSide =
      candidates.has(pin) &&
      visibleSides.find(side => collisions.tryInsertBox(getLabelBox(side)));
    if (freeSide) {
      return {...pin, labelSide: freeSide};
    }
    return pin.selected || pin.marker === 'sos'
      ? {...pin, labelSide: visibleSides[0] ?? 'right'}
      : {...pin, label: undefined};
  });
};
