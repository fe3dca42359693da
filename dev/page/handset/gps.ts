import type {StoreApi} from 'zustand/vanilla';
import type {Me} from '../../../core/api/phone';
import type {Route} from '../../../core/api/routes';
import {SECOND_MS} from '../../../core/clock';
import {RouteIndex} from '../../../core/route/routeIndex';
import type {TokenStore} from '../../../src/platform/trackerPorts';
import type {DemoSummary} from '../../demo/summary';
import {indexCourse, lappedCourse} from '../../simulation/courses';
import {besideRoute} from '../../simulation/runner';
import type {StandInPhone} from '../../standIns/standInPhone';
import {api} from '../devData';
import {carryOn, RUNNING_MS} from './carrier';
import type {HandsetState} from './handsetState';

const parkLoop = (): RouteIndex =>
  indexCourse(lappedCourse({lengthM: 50_000, laps: 10}));

/** Gives a fix each second while the app watches, along the route of whichever event it joined. */
export const startGps = (
  phone: StandInPhone,
  handset: StoreApi<HandsetState>,
  tokens: TokenStore,
  demo: DemoSummary,
): void => {
  let route: RouteIndex | null = null;
  let movedAt = Date.now();

  const findRoute = async (): Promise<RouteIndex> => {
    const asRunner = {
      headers: {authorization: `Bearer ${await tokens.get('participant')}`},
    };
    const {participant, event} = (await api.get<Me>('/me', asRunner)).data;
    if (handset.getState().entry?.participantId !== participant.id) {
      handset.setState({
        entry: {participantId: participant.id, eventId: event.id},
        carrier: {
          atM:
            participant.progressM ??
            (event.id === demo.eventId ? demo.midFieldM : 0),
          asideM: 0,
        },
      });
    }
    const course = event.courses.find(({id}) => id === participant.courseId);
    return course?.route
      ? new RouteIndex(
          (await api.get<Route>('/me/route', asRunner)).data.points,
        )
      : parkLoop();
  };

  const giveFix = async (): Promise<void> => {
    const seconds = (Date.now() - movedAt) / SECOND_MS;
    movedAt = Date.now();
    if (phone.state.getState().watchIntervalMs === null) {
      route = null;
      return;
    }
    route ??= await findRoute().catch(() => null);
    const {carrier, motion} = handset.getState();
    if (route && carrier) {
      const moved = carryOn(carrier, motion, seconds);
      handset.setState({carrier: moved});
      phone.fix({
        ...besideRoute(route, moved.atM, moved.asideM),
        speedMs: motion === 'stand' ? 0 : RUNNING_MS,
      });
    }
  };

  setInterval(giveFix, SECOND_MS);
};
