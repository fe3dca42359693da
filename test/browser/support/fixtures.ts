import {test as base, expect} from '@playwright/test';
import type {BrowserContextOptions, Page, ViewportSize} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import {calderCourse} from '../../../dev/demo/course';
import {createRace} from '../../support/builders';
import type {Race, SignedIn} from '../../support/builders';
import {ok} from '../../support/testClient';
import {startTestServer} from '../../support/testServer';
import type {TestServer} from '../../support/testServer';
import {TestPhone} from './testPhone';
import type {PhoneOptions} from './testPhone';

export const SCREENS = {
  smallPhone: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  laptop: {width: 1366, height: 768},
  wall: {width: 1920, height: 1080},
};

const TICK_MS = 5 * SECOND_MS;

type Sized = {viewport?: ViewportSize};

type Fixtures = {
  /** The real server on an empty database. Its clock stands still between calls of `passTime`. */
  server: TestServer;
  /** A live event that starts now, on the demo course, with nobody entered. */
  race: Race;
  /** With no `staff`, it opens at Sign-in. */
  openConsole(
    options?: Sized & {staff?: SignedIn; path?: string},
  ): Promise<Page>;
  /** The organiser of `race`, on a laptop. */
  consolePage: Page;
  openPhone(options?: Sized & PhoneOptions): Promise<TestPhone>;
  /** A fresh phone, at Join. */
  phone: TestPhone;
  /** Moves the clock of the server and of every page. Phones live through it, 5 s at a time. */
  passTime(ms: number): Promise<void>;
  devices: {
    pages: Page[];
    phones: TestPhone[];
    newPage(options: BrowserContextOptions): Promise<Page>;
  };
};

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({
      consoleDir: process.env.TEST_PAGES_DIR,
    });
    await provide(server);
    await server.close();
  },

  race: async ({server}, provide) => {
    const race = await createRace(server);
    const {organiser, event} = race;
    const {fileName, gpx} = calderCourse;
    const eventPath = `/events/${event.id}`;
    await ok(organiser.post(`${eventPath}/route?fileName=${fileName}`, gpx));
    await provide({...race, event: await ok(organiser.get(eventPath))});
  },

  // Each page has storage of its own, and an uncaught error in any of them fails the test.
  devices: async ({browser, server}, provide) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await provide({
      pages,
      phones: [],
      newPage: async options => {
        const context = await browser.newContext({
          ...options,
          baseURL: server.url,
          // Differs from every test event's zone, which exposes formatting in device time.
          timezoneId: 'America/Los_Angeles',
          permissions: ['clipboard-read', 'clipboard-write'],
        });
        await context.exposeFunction('readServerClock', server.clock.now);
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error));
        pages.push(page);
        return page;
      },
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },

  openConsole: async ({server, devices}, provide) => {
    await provide(
      async ({staff, path = '/', viewport = SCREENS.laptop} = {}) => {
        const localStorage = staff
          ? [{name: 'sweepline.token.staff', value: staff.token!}]
          : [];
        const page = await devices.newPage({
          viewport,
          storageState: {
            cookies: [],
            origins: [{origin: server.url, localStorage}],
          },
        });
        await page.goto(path);
        return page;
      },
    );
  },

  consolePage: async ({race, openConsole}, provide) => {
    await provide(await openConsole({staff: race.organiser}));
  },

  openPhone: async ({devices}, provide) => {
    await provide(async ({viewport = SCREENS.phone, ...options} = {}) => {
      const phone = new TestPhone(
        await devices.newPage({viewport}),
        options.os,
      );
      await phone.launch(options);
      devices.phones.push(phone);
      return phone;
    });
  },

  phone: async ({openPhone}, provide) => {
    await provide(await openPhone());
  },

  passTime: async ({server, devices}, provide) => {
    await provide(async ms => {
      const pages = devices.pages.filter(page => !page.isClosed());
      const phones = devices.phones.filter(({page}) => !page.isClosed());
      for (let leftMs = ms; leftMs > 0;) {
        const stepMs = phones.length > 0 ? Math.min(TICK_MS, leftMs) : leftMs;
        leftMs -= stepMs;
        server.clock.advance(stepMs);
        await Promise.all(
          pages.map(page => page.evaluate(() => window.syncClock?.())),
        );
        await Promise.all(phones.map(phone => phone.carryFor(stepMs)));
      }
    });
  },
});
