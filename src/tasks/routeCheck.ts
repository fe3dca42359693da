import {RouteIndex} from '../../core/route/routeIndex';
import {nextOffRoute, OFF_ROUTE_START} from '../../core/rules/offRoute';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {ask, linkedSession} from './serverLink';
import type {Position} from './session';
import {readRoute, ROUTE_KEY, writeRoute} from './storedFormat';
import type {StoredRoute} from './storedFormat';
import {isTracking} from './trackerState';

type RouteCheck = Duty & {check(position: Position): void};

/** Holds the participant's route, and runs the server's off-route rule on the same points. */
export const createRouteCheck = (engine: Engine): RouteCheck => {
  const {api, ports, store} = engine;
  let route: {id: string; index: RouteIndex} | null = null;
  let offRoute = OFF_ROUTE_START;

  // The copy is only a cache. It bypasses the disk, so that a store with no room for it still saves points.
  const obtain = async (id: string): Promise<StoredRoute> => {
    const copy = await ports.storage.getMany([ROUTE_KEY]).then(
      stored => readRoute(stored[ROUTE_KEY]),
      () => null,
    );
    if (copy?.id === id) {
      return copy;
    }
    const fetched = await ask(engine, api.route);
    await ports.storage
      .setMany({[ROUTE_KEY]: writeRoute(fetched)})
      .catch(() => {});
    return fetched;
  };

  const load = async (id: string): Promise<void> => {
    route = {id, index: new RouteIndex((await obtain(id)).points)};
  };

  const loader = createErrand(engine, () => {
    const id = linkedSession(engine)?.entry.routeId;
    return id && !route ? () => load(id) : null;
  });

  return {
    hurry: loader.hurry,
    step: () => {
      const {session} = store.getState();
      if (route?.id !== session?.entry.routeId) {
        route = null;
      }
      if (offRoute !== OFF_ROUTE_START && !(route && isTracking(session))) {
        offRoute = OFF_ROUTE_START;
        store.setState({routeStatus: 'unknown', routeDistanceM: null});
      }
      loader.step();
    },
    check: position => {
      if (route) {
        const routeDistanceM = route.index.getDistanceM(position);
        offRoute = nextOffRoute(
          offRoute,
          routeDistanceM,
          position.accuracyM,
          engine.session().entry.offRouteThresholdM,
        );
        store.setState({routeStatus: offRoute.status, routeDistanceM});
      }
    },
  };
};
