import {shallow} from 'zustand/vanilla/shallow';
import type {ReadinessReport} from '../../core/api/readiness';
import {isLowBattery} from '../../core/rules/battery';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {ask, linkedSession} from './serverLink';
import {isTracking} from './trackerState';

const BATTERY_STEP_PERCENT = 10;

export const checkReadiness = async ({ports, store}: Engine): Promise<void> => {
  const [access, battery] = await Promise.all([
    ports.permissions.check(),
    ports.device.battery().catch(() => null),
  ]);
  const readiness: ReadinessReport = {...access, os: ports.device.os, battery};
  if (!shallow(readiness, store.getState().readiness)) {
    store.setState({readiness});
  }
};

/** Both systems give a true answer about "all the time" only after "while using". */
export const askForAccess = async ({ports}: Engine): Promise<void> => {
  const {permissions} = ports;
  await permissions.askWhileUsing();
  if ((await permissions.check()).location === 'while_using') {
    await permissions.askAlways();
  }
  await permissions.askNotifications();
};

/** Tells the server when the phone's settings change. */
export const createReadinessReporter = (engine: Engine): Duty => {
  const {api, store} = engine;
  let told: {token: string; report: ReadinessReport} | null = null;

  const isNews = (report: ReadinessReport): boolean => {
    const {token, session} = store.getState();
    if (told?.token !== token) {
      return true;
    }
    const {battery, ...settings} = report;
    const {battery: toldBattery, ...toldSettings} = told.report;
    const drift = Math.abs((battery ?? 0) - (toldBattery ?? 0));
    return (
      !shallow(settings, toldSettings) ||
      isLowBattery(battery) !== isLowBattery(toldBattery) ||
      // While tracking, each point carries the level.
      (!isTracking(session) && drift >= BATTERY_STEP_PERCENT)
    );
  };

  const tell = (report: ReadinessReport): Promise<void> =>
    ask(engine, async token => {
      await api.reportReadiness(token, report);
      told = {token, report};
    });

  return createErrand(engine, () => {
    const {readiness} = store.getState();
    return readiness && linkedSession(engine) && isNews(readiness)
      ? () => tell(readiness)
      : null;
  });
};
