import type {Effect, Outcome} from '../../core/rules/effects';
import {raceStatusOf} from '../../core/rules/raceStatus';

export const getRaceStatus = ({state}: Outcome) => raceStatusOf(state.standing);

export const filterEffects = <Kind extends Effect['kind']>(
  {effects}: Outcome,
  kind: Kind,
) =>
  effects.filter(
    (effect): effect is Extract<Effect, {kind: Kind}> => effect.kind === kind,
  );

/** The type of each alert that was raised with `silent: false`, in order. */
export const listAudibleAlerts = (outcome: Outcome) =>
  filterEffects(outcome, 'raise')
    .filter(({silent}) => !silent)
    .map(({type}) => type);
