import type {Page, ViewportSize} from '@playwright/test';
import {test as base} from '../support/fixtures';

type OrganiserFixtures = {
  /** Opens `/console/events/<race id><subpath>` as the organiser of `race`. */
  openEventPage(subpath?: string, viewport?: ViewportSize): Promise<Page>;
};

export const test = base.extend<OrganiserFixtures>({
  openEventPage: async ({race, openConsole}, provide) => {
    await provide((subpath = '', viewport = undefined) =>
      openConsole({
        staff: race.organiser,
        path: `/console/events/${race.event.id}${subpath}`,
        viewport,
      }),
    );
  },
});
