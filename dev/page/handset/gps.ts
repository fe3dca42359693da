import type {StoreApi} from 'zustand/vanilla';
import type {Me} from '../../../core/api/phone';
import type {Route} from '../../../core/api/routes';
import {SECOND_MS} from '../../../core/clock';
import {RouteIndex} from '../../../core/route/routeIndex';
import type {TokenStore} from '../../../src/platform/trackerPorts';
import type {DemoSummary} from '../../demo/summary';
import {indexCourse, lappedCourse} from '../../simulation/courses';
import type {StandInPhone} from '../../standIns/standInPhone';
import {api} from '../devData';
import {advancePosition, RUNNING_SPEED_MS, toLatLon} from './runnerMotion';
import type {HandsetState} from './handsetState';

const createFallbackRoute = (): RouteIndex =>
  indexCourse(lappedCourse({lengthM: 50_000, laps: 10}));

/** Emits a fix each second while the app has a location watch, along the joined event's route. */
export const startGps = (
  phone: StandInPhone,
  handset: StoreApi<HandsetState>,
  tokens: TokenStore,
  demo: DemoSummary,
): void => {
  let route: RouteIndex | null = null;
  let lastTickAt = Date.now();

  const loadRoute = async (): Promise<RouteIndex> => {
    const requestConfig = {
      headers: {authorization: `Bearer ${await tokens.get('participant')}`},
    };
    const {participant, event} = (await api.get<Me>('/me', requestConfig)).data;
    if (handset.getState().entry?.participantId !== participant.id) {
      handset.setState({
        entry: {participantId: participant.id, eventId: event.id},
        routePosition: {
          progressM:
            participant.progressM ??
            (event.id === demo.eventId ? demo.midFieldM : 0),
          offsetM: 0,
        },
      });
    }
    const course = event.courses.find(({id}) => id === participant.courseId);
    return course?.route
      ? new RouteIndex(
          (await api.get<Route>('/me/route', requestConfig)).data.points,
        )
      : createFallbackRoute();
  };

  const emitFix = async (): Promise<void> => {
    const elapsedS = (Date.now() - lastTickAt) / SECOND_MS;
    lastTickAt = Date.now();
    if (phone.state.getState().watchIntervalMs === null) {
      route = null;
      return;
    }
    route ??= await loadRoute().catch(() => null);
    const {routePosition, motion} = handset.getState();
    if (route && routePosition) {
      const nextPosition = advancePosition(routePosition, motion, elapsedS);
      handset.setState({routePosition: nextPosition});
      phone.fix({
        ...toLatLon(route, nextPosition),
        speedMs: motion === 'stand' ? 0 : RUNNING_SPEED_MS,
      });
    }
  };

  setInterval(emitFix, SECOND_MS);
};
