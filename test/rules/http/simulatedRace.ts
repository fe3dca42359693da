import {Pool} from 'undici';
import type {Alert} from '../../../core/api/alerts';
import type {Participant} from '../../../core/api/participants';
import {MINUTE_MS} from '../../../core/clock';
import {NO_ALARMS, nextAlarms} from '../../../core/rules/alarms';
import type {Alarm} from '../../../core/rules/alarms';
import {silenceGroups} from '../../../core/rules/silenceGroups';
import type {SilenceGroup} from '../../../core/rules/silenceGroups';
import type {PhoneStep} from '../../../dev/simulation/stories';
import type {Race} from '../../support/builders';
import {runSweep} from '../../support/runSweep';
import {ok} from '../../support/testClient';

/** What a console shows and sounds at time `at`. */
export type Snapshot = {
  at: number;
  participants: Participant[];
  alerts: Alert[];
  alarms: Alarm[];
  groups: SilenceGroup[];
};

type Phone = {token: string; pendingSteps: PhoneStep[]};

export const listParticipants = async ({
  organiser,
  event,
}: Race): Promise<Participant[]> =>
  (await ok(organiser.get(`/participants?eventId=${event.id}`))).items;

const toRequest = (step: PhoneStep) => {
  switch (step.kind) {
    case 'start':
      return {method: 'PATCH', path: '/me', body: {state: 'tracking'}};
    case 'stop':
      return {
        method: 'PATCH',
        path: '/me',
        body: {state: 'stopped', withdrawing: step.withdrawing},
      };
    case 'upload':
      return {method: 'POST', path: '/points', body: step.body};
  }
};

// Uses undici directly, because `fetch` would double the duration of the test.
const sendDueSteps = async (
  pool: Pool,
  {token, pendingSteps}: Phone,
  now: number,
): Promise<void> => {
  while (pendingSteps[0]?.at <= now) {
    const {method, path, body} = toRequest(pendingSteps.shift()!);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    };
    const response = await pool.request({
      method,
      path,
      headers,
      body: JSON.stringify(body),
      throwOnError: true,
    });
    await response.body.dump();
  }
};

/** Registers one participant per script, with its index as the bib, and redeems each code. */
const joinPhones = async (
  race: Race,
  scripts: PhoneStep[][],
): Promise<Phone[]> => {
  const {server, organiser, event} = race;
  const csv = [
    'Bib,Name',
    ...scripts.map((_, bib) => `${bib},Runner ${bib}`),
  ].join('\n');
  await ok(
    organiser.post(`/events/${event.id}/participants/import`, Buffer.from(csv)),
  );
  await ok(organiser.post(`/events/${event.id}/codes`));
  const phones: Phone[] = [];
  for (const {bib, code} of await listParticipants(race)) {
    const {token} = await ok(
      server.client().post('/codes/redeem', {code, deviceId: `phone-${bib}`}),
    );
    phones.push({token, pendingSteps: [...scripts[Number(bib)]]});
  }
  return phones;
};

/** Plays `scripts` through the HTTP API until `endAt`, and returns a snapshot per simulated minute. */
export const simulateRace = async (
  race: Race,
  scripts: PhoneStep[][],
  endAt: number,
): Promise<Snapshot[]> => {
  const {server, organiser, event} = race;
  const phones = await joinPhones(race, scripts);
  const pool = new Pool(server.url, {connections: 100});
  const snapshots: Snapshot[] = [];
  let memory = NO_ALARMS;
  try {
    for (; server.clock.now() <= endAt; server.clock.advance(MINUTE_MS)) {
      const at = server.clock.now();
      // The server's own sweeper may run at any time after the clock moves, so the sweep goes first.
      await runSweep(server);
      await Promise.all(phones.map(phone => sendDueSteps(pool, phone, at)));
      const {items: alerts} = await ok(
        organiser.get(`/alerts?eventId=${event.id}`),
      );
      const result = nextAlarms(memory, alerts, at);
      memory = result.memory;
      const {groups} = silenceGroups(alerts, at, memory.crossings);
      snapshots.push({
        at,
        participants: await listParticipants(race),
        alerts,
        alarms: result.alarms,
        groups,
      });
    }
  } finally {
    await pool.close();
  }
  return snapshots;
};
