import {isAccurate} from '../../core/rules/offRoute';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import type {Job} from './errand';
import {ask, linkedSession} from './serverLink';
import type {Position, Session, Sos} from './session';
import {buildSosRequest} from './sos';
import {isTracking} from './trackerState';

export const hasFixSinceSos = ({position, raisedAt}: Sos): boolean =>
  position !== null && position.at >= raisedAt;

const hasAccurateFixSinceSos = (sos: Sos): boolean =>
  sos.position !== null &&
  hasFixSinceSos(sos) &&
  isAccurate(sos.position.accuracyM);

/**
 * True while an unresolved SOS after STOP lacks an accurate fix, which keeps the GPS watch open.
 * False before the first START, when no position may be sent.
 */
export const needsSosFix = (session: Session | null): boolean => {
  if (!session?.sos || !session.stint || isTracking(session)) {
    return false;
  }
  const {sos, refusal} = session;
  return !refusal && sos.state !== 'resolved' && !hasAccurateFixSinceSos(sos);
};

/** Resends a delivered SOS under its `clientId` with the first new fix, then with the first accurate one. */
export const createSosPositionUpdater = (engine: Engine): Duty => {
  const sendPosition = async (
    clientId: string,
    position: Position,
  ): Promise<void> => {
    await ask(engine, token =>
      engine.api.raiseSos(token, buildSosRequest(clientId, position)),
    );
    const {sos} = engine.session();
    if (sos?.clientId === clientId) {
      engine.update({sos: {...sos, position}});
    }
  };

  const getNextJob = (): Job | null => {
    const session = linkedSession(engine);
    const {lastFix} = engine.store.getState();
    const sos = session?.sos;
    if (!sos || sos.state === 'unsent' || !lastFix || !needsSosFix(session)) {
      return null;
    }
    const updatedSos = {...sos, position: lastFix};
    const isImprovement = hasFixSinceSos(sos)
      ? hasAccurateFixSinceSos(updatedSos)
      : hasFixSinceSos(updatedSos);
    return isImprovement ? () => sendPosition(sos.clientId, lastFix) : null;
  };

  return createErrand(engine, getNextJob);
};
