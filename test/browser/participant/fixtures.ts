import {SECOND_MS} from '../../../core/clock';
import {addEntrant} from '../../support/builders';
import type {Entrant} from '../../support/builders';
import {ok} from '../../support/testClient';
import {SCREENS, test as base} from '../support/fixtures';
import type {TestPhone} from '../support/testPhone';

export const PING_INTERVAL_MS = 15 * SECOND_MS;

type ParticipantFixtures = {
  entrant: Entrant;
  /** `phone` after START and its first upload. */
  trackingPhone: TestPhone;
};

export const test = base.extend<ParticipantFixtures>({
  phone: async ({openPhone}, provide) => {
    await provide(await openPhone({viewport: SCREENS.smallPhone}));
  },

  entrant: async ({race}, provide) => {
    await ok(
      race.organiser.patch(`/events/${race.event.id}`, {
        raceControlPhone: '+44 7700 900100',
      }),
    );
    await provide(await addEntrant(race, {name: 'Zoë Müller', bib: '020'}));
  },

  trackingPhone: async ({phone, entrant, passTime}, provide) => {
    await phone.startTracking(entrant.code);
    await passTime(5 * SECOND_MS);
    await provide(phone);
  },
});
