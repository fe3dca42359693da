import {MINUTE_MS} from '../../core/clock';
import {STALE_AFTER_MS} from '../../core/rules/staleness';
import type {Notice} from '../platform/trackerPorts';
import {MAX_QUEUED_POINTS} from './pointQueue';
import {
  FLUSH_TIMEOUT_MS,
  hasGps,
  hasPendingUploads,
  hasUnsentSos,
  isHome,
  isTracking,
  problemsOf,
} from './trackerState';
import type {TrackerState} from './trackerState';

type Words = Omit<Notice, 'id'>;

export const DEAD_APP_NOTICE: Notice = {
  id: 'dead-app',
  title: 'Sweepline has stopped running',
  body: 'Nothing is reaching the committee. Open the app, and check that location is still allowed all the time.',
};

/** The silent notification that stays up. It says "tracking" only while that is so. */
export const ongoingWords = (state: TrackerState, now: number): Words => {
  const {session, uploadFailing} = state;
  if (session?.refusal) {
    return {
      title: 'The committee cannot see you',
      body: 'Open Sweepline and join again.',
    };
  }
  if (hasUnsentSos(session)) {
    return {title: 'Sending your SOS…', body: 'Trying every 10 seconds.'};
  }
  if (!isTracking(session)) {
    return {
      title: 'Not tracking',
      body: 'Staying in touch with the committee until everything is settled.',
    };
  }
  if (!hasGps(state, now)) {
    return {title: 'No GPS', body: 'The committee cannot see where you are.'};
  }
  return uploadFailing
    ? {title: 'No signal', body: 'Your positions are kept until it returns.'}
    : {title: 'Tracking', body: 'Only the race committee sees where you are.'};
};

const WARNINGS = {
  'sos-refused': {
    title: 'Your SOS was not sent',
    body: 'Call race control or the emergency services.',
  },
  'signed-out': {
    title: 'The committee cannot see you',
    body: 'This phone was signed out. Open Sweepline and enter your code again.',
  },
  gps: {
    title: 'Re-enable GPS',
    body: 'The committee may lose you. Switch location on, and allow precise location all the time.',
  },
  'gps-silent': {
    title: 'No GPS for 3 minutes',
    body: 'The committee cannot see where you are. Give the phone a view of the sky.',
  },
  'service-refused': {
    title: 'Tracking may stop in your pocket',
    body: 'The phone would not let Sweepline run in the background. Open the app to try again.',
  },
  'battery-saver': {
    title: 'Switch off Battery Saver',
    body: 'It can cut GPS while the screen is off.',
  },
  'flush-timeout': {
    title: 'The committee does not know that you stopped',
    body: 'Open Sweepline when you have signal, so that it can send the rest of your race.',
  },
  'queue-full': {
    title: 'Your oldest positions are being dropped',
    body: 'The phone has had no signal for too long. It keeps the newest ones.',
  },
  'off-route': {
    title: 'You are off route',
    body: 'Go back to the last course marking that you saw.',
  },
  home: {
    title: 'Your race is over: stop tracking',
    body: 'The committee has you down as safe. Open Sweepline and press STOP.',
  },
} satisfies Record<string, Words>;

export type WarningId = keyof typeof WARNINGS;

export const WARNING_IDS = Object.keys(WARNINGS) as WarningId[];

export const warningNotice = (id: WarningId): Notice => ({id, ...WARNINGS[id]});

/** Native code stops the ticks at the flush timeout, so its warning must come earlier. */
const SERVICE_STOP_MARGIN_MS = 2 * MINUTE_MS;

/** The warnings that should currently have a notification. */
export const getActiveWarnings = (
  state: TrackerState,
  now: number,
): WarningId[] => {
  const {session, lastFix, readiness} = state;
  if (!session) {
    return [];
  }
  const tracking = isTracking(session);
  const refused = session.refusal !== null;
  const blocked =
    tracking && problemsOf(state).some(problem => problem.blocksStart);
  const home = isHome(session);
  const lastFixOrStartAt = Math.max(
    lastFix?.at ?? 0,
    session.stint?.startedAt ?? 0,
  );
  const stoppedAt = session.stint?.stoppedAt ?? Infinity;
  const isActiveById: Record<WarningId, boolean> = {
    'sos-refused': refused && hasUnsentSos(session),
    'signed-out': tracking && refused,
    gps: blocked,
    'gps-silent':
      tracking &&
      !blocked &&
      now - Math.max(lastFixOrStartAt, state.loadedAt) >= STALE_AFTER_MS,
    'service-refused': tracking && !blocked && state.serviceRefused,
    // Low Power Mode on iOS leaves the GPS alone.
    'battery-saver':
      tracking && readiness?.os === 'android' && readiness.batterySaver,
    'flush-timeout':
      hasPendingUploads(state) &&
      now - stoppedAt >= FLUSH_TIMEOUT_MS - SERVICE_STOP_MARGIN_MS,
    'queue-full': state.queued >= MAX_QUEUED_POINTS && state.dropped > 0,
    'off-route':
      state.routeStatus === 'off' &&
      !home &&
      now >= session.entry.courseStartsAt,
    home: tracking && home,
  };
  return WARNING_IDS.filter(id => isActiveById[id]);
};
