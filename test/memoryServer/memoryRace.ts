import type {AlertState, SosRequest} from '../../core/api/alerts';
import {EVENT_DEFAULTS} from '../../core/api/events';
import type {RaceEvent} from '../../core/api/events';
import type {Participant} from '../../core/api/participants';
import {plainJoinCode} from '../../core/api/phone';
import type {Me, PhoneChange, RedeemAnswer} from '../../core/api/phone';
import {MAX_BATCH_POINTS} from '../../core/api/points';
import type {UploadAnswer, UploadRequest} from '../../core/api/points';
import type {ReadinessReport} from '../../core/api/readiness';
import type {Route, RoutePoint} from '../../core/api/routes';
import {HOUR_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {checkUpload} from '../../core/rules/pipeline';
import type {Fix} from '../../core/rules/pointCheck';
import {
  acceptsCode,
  raceWindowOf,
  startWindow,
  trackingEndsAt,
} from '../../core/rules/raceWindow';

const SEQ_GAP_AT_RESET = 1_000_000;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly error: string,
    message: string = error,
  ) {
    super(message);
  }
}

type SosAlert = SosRequest & {id: string; type: 'sos'; state: AlertState};

export type ParticipantRecord = {
  participant: Participant;
  code: string;
  token: string | null;
  nextSeq: number;
  /** Keyed by seq. Iteration order is arrival order. */
  points: Map<number, Fix>;
  /** The point with the highest seq, including `latest`. */
  position: Fix | null;
  /** The `clientId` of each SOS that was not a retry. */
  sosClientIds: (string | undefined)[];
  sos: SosAlert | null;
  messages: UploadAnswer['messages'];
  readiness: ReadinessReport | null;
};

const toIsoString = (ms: number): string => new Date(ms).toISOString();

/** The state of one event, and the participant API operations on it. */
export class MemoryRace {
  readonly records: ParticipantRecord[] = [];
  event: RaceEvent;
  private route: Route | null = null;
  private revision = 0;
  private lastId = 1;

  constructor(readonly clock: Clock) {
    const endsAt = clock.now() + 8 * HOUR_MS;
    this.event = {
      ...EVENT_DEFAULTS,
      id: '1',
      name: 'Ridge Trail',
      startsAt: toIsoString(clock.now()),
      endsAt: toIsoString(endsAt),
      trackingEndsAt: toIsoString(trackingEndsAt(endsAt)),
      timeZone: 'UTC',
      utcOffsets: [{from: toIsoString(0), minutes: 0}],
      status: 'live',
      raceControlPhone: '',
      createdBy: '1',
      erasedAt: null,
      courses: [{id: '1', name: 'Main', startsAt: null, route: null}],
    };
  }

  addParticipant(name: string, bib: string): ParticipantRecord {
    const id = this.generateId();
    const record: ParticipantRecord = {
      participant: {
        id,
        eventId: this.event.id,
        courseId: '1',
        name,
        bib,
        emergencyContact: '',
        email: '',
        phone: '',
        deviceId: null,
        state: 'registered',
        raceStatus: 'not_started',
        marker: 'idle',
        routeStatus: 'unknown',
        progressM: null,
        lastPointAt: null,
        lastLat: null,
        lastLon: null,
        lastBattery: null,
      },
      code: `RACE${id.padStart(4, 'X')}`,
      token: null,
      nextSeq: 1,
      points: new Map(),
      position: null,
      sosClientIds: [],
      sos: null,
      messages: [],
      readiness: null,
    };
    this.records.push(record);
    return record;
  }

  updateEvent(change: Partial<RaceEvent>): void {
    this.event = {...this.event, ...change};
    this.revision++;
  }

  setRoute(points: RoutePoint[]): Route {
    const lengthM = points[points.length - 1].distanceM;
    const route = {id: this.generateId(), gpxFileName: 'route.gpx', lengthM};
    this.route = {...route, eventId: this.event.id, points, waypoints: []};
    this.updateEvent({courses: [{...this.event.courses[0], route}]});
    return this.route;
  }

  sendMessage(text: string): void {
    const message = {
      id: this.generateId(),
      text,
      sentAt: toIsoString(this.clock.now()),
    };
    this.records.forEach(record => record.messages.push(message));
  }

  resetDevice(record: ParticipantRecord): void {
    record.nextSeq += SEQ_GAP_AT_RESET;
    record.token = null;
    Object.assign(record.participant, {deviceId: null, state: 'registered'});
  }

  authenticateToken(token: string): ParticipantRecord {
    const record = this.records.find(candidate => candidate.token === token);
    if (!record) {
      throw new HttpError(401, 'unauthorised');
    }
    return record;
  }

  redeemCode(code: string, deviceId: string): RedeemAnswer {
    const record = this.records.find(
      candidate => candidate.code === plainJoinCode(code),
    );
    if (!record) {
      throw new HttpError(404, 'not_found', 'Code not recognised');
    }
    if (!acceptsCode(raceWindowOf(this.event), this.clock.now())) {
      throw new HttpError(410, 'ended', 'Event has ended');
    }
    const {participant} = record;
    if ((participant.deviceId ??= deviceId) !== deviceId) {
      const message = 'Code already active on another phone';
      throw new HttpError(409, 'bound_elsewhere', message);
    }
    if (participant.state === 'registered') {
      participant.state = 'joined';
    }
    record.token = `token-${this.generateId()}`;
    return {
      ...this.getMe(record),
      token: record.token,
      nextSeq: record.nextSeq,
    };
  }

  getMe({participant}: ParticipantRecord): Me {
    return {
      participant: {...participant},
      event: this.event,
      ...this.getResponseMetadata(),
    };
  }

  getRoute(): Route {
    if (!this.route) {
      throw new HttpError(404, 'not_found');
    }
    return this.route;
  }

  changeState(
    record: ParticipantRecord,
    {state, withdrawing}: PhoneChange,
  ): Me {
    if (state === 'tracking') {
      this.assertEventOpen();
      const window = raceWindowOf(this.event);
      if (startWindow(window, this.clock.now()) === 'too_early') {
        throw new HttpError(409, 'too_early', 'It is too early to start.');
      }
      record.participant.raceStatus = 'on_course';
    } else if (withdrawing) {
      record.participant.raceStatus = 'withdrawing';
    }
    record.participant.state = state;
    return this.getMe(record);
  }

  storePoints(record: ParticipantRecord, request: UploadRequest): UploadAnswer {
    this.assertEventOpen();
    if (request.items.length > MAX_BATCH_POINTS) {
      throw new HttpError(400, 'invalid');
    }
    const {fixes, latest, rejected} = checkUpload(request, this.clock.now());
    for (const fix of fixes.filter(({seq}) => !record.points.has(seq))) {
      record.points.set(fix.seq, fix);
    }
    const newest = latest ?? fixes.at(-1);
    if (newest && newest.seq > (record.position?.seq ?? -1)) {
      record.position = newest;
      record.nextSeq = Math.max(record.nextSeq, newest.seq + 1);
      record.participant.lastLat = newest.lat;
      record.participant.lastLon = newest.lon;
    }
    record.messages = record.messages.filter(
      ({id}) => !request.confirmedMessageIds?.includes(id),
    );
    return {
      ...this.getResponseMetadata(),
      highestSeq: Math.max(0, ...record.points.keys()),
      rejected,
      state: record.participant.state,
      raceStatus: record.participant.raceStatus,
      sos: record.sos?.state ?? null,
      messages: [...record.messages],
    };
  }

  raiseSos(record: ParticipantRecord, request: SosRequest): SosAlert {
    this.assertEventOpen();
    const {sos, sosClientIds} = record;
    if (sos && request.clientId && sosClientIds.includes(request.clientId)) {
      return {...sos};
    }
    sosClientIds.push(request.clientId);
    const id = sos && sos.state !== 'resolved' ? sos.id : this.generateId();
    record.sos = {...request, id, type: 'sos', state: 'open'};
    return {...record.sos};
  }

  releaseCode(record: ParticipantRecord): void {
    if (record.participant.state !== 'joined') {
      throw new HttpError(409, 'already_started');
    }
    this.resetDevice(record);
  }

  endSession(record: ParticipantRecord): void {
    record.token = null;
    if (record.participant.state === 'tracking') {
      record.participant.state = 'stopped';
    }
  }

  private assertEventOpen(): void {
    if (this.event.status === 'closed') {
      throw new HttpError(403, 'ended', 'Event has ended');
    }
  }

  private getResponseMetadata(): Pick<Me, 'revision' | 'serverTime'> {
    return {
      revision: String(this.revision),
      serverTime: toIsoString(this.clock.now()),
    };
  }

  private generateId(): string {
    return String(++this.lastId);
  }
}
