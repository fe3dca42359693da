import type {AlertState, SosRequest} from '../../core/api/alerts';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {ask, linkedSession} from './serverLink';
import type {Position, Sos} from './session';
import {hasUnsentSos} from './trackerState';
import type {TrackerState} from './trackerState';

const RETRY_S = 10;

const sosWords: Record<AlertState, {title: string; body: string}> = {
  open: {
    title: 'Committee alerted',
    body: 'Your SOS has arrived. Stay where you are if that is safe.',
  },
  acknowledged: {
    title: 'The committee has seen your SOS',
    body: 'Someone is dealing with it. Keep your phone switched on.',
  },
  resolved: {
    title: 'The committee has closed your SOS',
    body: 'If you still need help, hold SOS again.',
  },
};

/** A runner may have walked a long way to find signal, so the newest fix comes first. */
export const sosPosition = ({
  lastFix,
  session,
}: TrackerState): Position | null => lastFix ?? session?.sos?.position ?? null;

/** While one is unsent, holding the button again is the same call for help. */
export const raiseSos = (engine: Engine): void => {
  if (hasUnsentSos(engine.session())) {
    return;
  }
  const raisedAt = engine.clock.now();
  engine.update({
    sos: {
      // It only has to differ from this participant's other ones. It is no secret.
      clientId: `${raisedAt}-${Math.random().toString(36).slice(2)}`,
      raisedAt,
      position: engine.store.getState().lastFix,
      state: 'unsent',
    },
  });
};

export const dismissResolvedSos = (engine: Engine): void => {
  if (engine.session().sos?.state === 'resolved') {
    engine.update({sos: null});
  }
};

export const hearOfSos = (
  engine: Engine,
  sos: Sos,
  state: AlertState,
): void => {
  if (state !== sos.state) {
    engine.update({sos: {...sos, state}});
    engine.notify({id: 'sos', ...sosWords[state]});
  }
};

export const buildSosRequest = (
  clientId: string,
  position: Position | null,
): SosRequest =>
  position
    ? {
        clientId,
        lat: position.lat,
        lon: position.lon,
        accuracyM: position.accuracyM,
        positionAt: new Date(position.at).toISOString(),
      }
    : {clientId};

/** Has an errand of its own, so that it never waits behind points. */
export const createSosSender = (engine: Engine): Duty => {
  const send = async (sos: Sos): Promise<void> => {
    const position = sosPosition(engine.store.getState());
    const {state} = await ask(engine, token =>
      engine.api.raiseSos(token, buildSosRequest(sos.clientId, position)),
    );
    hearOfSos(engine, {...sos, position}, state);
  };

  return createErrand(engine, () => {
    const sos = linkedSession(engine)?.sos;
    return sos?.state === 'unsent' ? () => send(sos) : null;
  }, [RETRY_S]);
};
