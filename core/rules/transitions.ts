import type {SosRequest} from '../api/alerts';
import type {RaceStatus} from '../api/participants';
import type {Outcome} from './effects';
import {OFF_ROUTE_START} from './offRoute';
import {isNullIsland, trueTime} from './pointCheck';
import {matchFix, previewPosition, toPosition} from './position';
import {clearFinish} from './raceStatus';
import {highestSeqSeen} from './runnerState';
import type {Race, RunnerState} from './runnerState';
import {staleAt} from './staleness';
import {takeTurn} from './turn';

/** A code was redeemed. The same phone redeeming again changes nothing. */
export const applyJoin = (
  before: RunnerState,
  race: Race,
  now: number,
): Outcome =>
  takeTurn(before, race, now, 'participant', ({state}) => {
    if (state.phone === 'registered') {
      state.phone = 'joined';
    }
  });

/** START. Sent again, it does not put off staleness. */
export const applyStart = (
  before: RunnerState,
  race: Race,
  now: number,
): Outcome =>
  takeTurn(before, race, now, 'participant', ({state}) => {
    if (state.phone !== 'tracking') {
      state.phone = 'tracking';
      state.heardAt = now;
      state.standing = {...state.standing, withdrawing: undefined};
    }
  });

/** STOP or "Leave event". The answer about withdrawing may come with it, or in a later call. */
export const applyStop = (
  before: RunnerState,
  race: Race,
  now: number,
  withdrawing?: boolean,
): Outcome =>
  takeTurn(before, race, now, 'participant', ({state}) => {
    state.phone = 'stopped';
    state.stale = undefined;
    state.track &&= {...state.track, isStopped: true};
    if (withdrawing !== undefined) {
      state.standing = {
        ...state.standing,
        withdrawing: withdrawing || undefined,
      };
    }
  });

/** The organiser's reset, or "Not me". Someone who is out stays out. */
export const applyDeviceReset = (
  before: RunnerState,
  race: Race,
  now: number,
): Outcome =>
  takeTurn(before, race, now, 'tracking', ({state}) => {
    state.phone = 'registered';
    state.stale = undefined;
  });

/** Moves the marker to the fix of an SOS if that is the newest, in any phone state. */
export const applySosFix = (
  before: RunnerState,
  race: Race,
  now: number,
  {lat, lon, accuracyM, positionAt}: SosRequest,
): Outcome =>
  takeTurn(before, race, now, 'tracking', turn => {
    const {position} = before;
    const at = positionAt ? trueTime(Date.parse(positionAt), now) : now;
    if (
      lat === undefined ||
      lon === undefined ||
      isNullIsland(lat, lon) ||
      (position && at < position.at)
    ) {
      return;
    }
    previewPosition(turn, {
      seq: highestSeqSeen(before),
      at,
      lat,
      lon,
      accuracyM: accuracyM ?? null,
      speedMs: null,
      battery: position?.battery ?? null,
      isSos: true,
    });
  });

/** Null undoes what staff set, and tracking decides again. */
export const applyStaffStatus = (
  before: RunnerState,
  race: Race,
  now: number,
  status: RaceStatus | null,
): Outcome =>
  takeTurn(before, race, now, 'staff', ({state}) => {
    state.standing = {
      ...state.standing,
      byStaff: status ? {status, at: now} : undefined,
    };
  });

/** Staff moved the runner to the course of `race`, where a previously detected finish does not apply. */
export const applyCourseChange = (
  before: RunnerState,
  race: Race,
  now: number,
): Outcome =>
  takeTurn(before, race, now, 'tracking', turn => {
    const {state} = turn;
    state.standing = clearFinish(state.standing);
    // `matchFix` reports the full route length for a finisher in the finish area.
    state.position &&= toPosition(
      state.position,
      matchFix(turn, state.position),
    );
  });

/** Ends tracking and its alerts. It counts nobody home. */
export const applyEventClosed = (
  before: RunnerState,
  race: Race,
  now: number,
): Outcome =>
  takeTurn(before, race, now, 'tracking', ({state}) => {
    if (state.phone === 'tracking') {
      state.phone = 'stopped';
    }
    state.stale = undefined;
    state.dwell = undefined;
    state.offRoute = OFF_ROUTE_START;
  });

/**
 * The gun, silence and the end of tracking. Like every transition, it also takes up a
 * changed route or start time. `listeningSince` is when the server last came back.
 */
export const applyTime = (
  before: RunnerState,
  race: Race,
  now: number,
  listeningSince: number = 0,
): Outcome =>
  takeTurn(before, race, now, 'tracking', ({state}) => {
    if (state.phone !== 'tracking') {
      return;
    }
    if (
      Math.min(now, race.trackingEndsAt) >=
      staleAt(state.heardAt ?? now, listeningSince)
    ) {
      state.stale = true;
    }
    if (now >= race.trackingEndsAt) {
      state.phone = 'stopped';
    }
  });

/** The first moment at which `applyTime` would change this state, or null for never. */
export const nextDueAt = (
  state: RunnerState,
  race: Pick<Race, 'startsAt' | 'trackingEndsAt'>,
  listeningSince: number = 0,
): number | null =>
  state.phone === 'tracking'
    ? Math.min(
        state.standing.started ? Infinity : race.startsAt,
        state.stale
          ? Infinity
          : staleAt(state.heardAt ?? Infinity, listeningSince),
        race.trackingEndsAt,
      )
    : null;
