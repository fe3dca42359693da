import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {DAY_MS, SECOND_MS} from '../../../core/clock';
import {closeEvent, createRace} from '../../support/builders';
import {test} from '../support/fixtures';
import {getButton, getTab, getVisibleText} from '../support/locators';
import {addTrackedRunner, getSosBanner, ZOE} from './helpers';

const FIRST_EVENT = 'Ridge Trail';
const SECOND_EVENT = 'Valley 10K';
const LIVE_EVENT_NOTICE = `${SECOND_EVENT} is live`;
const EVENTS_POLL_INTERVAL_MS = 15 * SECOND_MS;

const expectWatchedEvent = (page: Page, name: string) =>
  expect(page.getByRole('banner').getByRole('heading')).toHaveText(name);

test('a console on a closed event switches to the live event after a reload', async ({
  server,
  race,
  consolePage: page,
}) => {
  await expectWatchedEvent(page, FIRST_EVENT);
  await closeEvent(race);
  await createRace(server, {name: SECOND_EVENT});

  await page.reload();

  await expectWatchedEvent(page, SECOND_EVENT);
});

test('an unattended console on a closed event shows the live event’s SOS', async ({
  server,
  race,
  consolePage: page,
}) => {
  await closeEvent(race);
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('banner')).toContainText('Closed');
  const liveRace = await createRace(server, {name: SECOND_EVENT});
  const zoe = await addTrackedRunner(liveRace, ZOE);
  await zoe.sendSos();

  await page.clock.fastForward(EVENTS_POLL_INTERVAL_MS);

  await expect(getSosBanner(page)).toBeVisible();
});

test('a closed event that the user selects stays watched, with a notice of the live event', async ({
  server,
  race,
  openConsole,
}) => {
  await closeEvent(race);
  await createRace(server, {name: SECOND_EVENT});
  const page = await openConsole({staff: race.organiser});
  await getTab(page, 'Events').click();

  await getButton(page, `Watch ${FIRST_EVENT}`).click();

  await expect(page.getByRole('banner')).toContainText('Closed');
  await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeVisible();
});

test('an event whose tracking has ended stays watched, with a notice of the live event', async ({
  server,
  consolePage: page,
  passTime,
}) => {
  await expectWatchedEvent(page, FIRST_EVENT);
  await passTime(DAY_MS / 2);
  await createRace(server, {name: SECOND_EVENT});

  await page.reload();

  await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeVisible();
  await expectWatchedEvent(page, FIRST_EVENT);
});

test('the notice’s button switches from a draft to the live event', async ({
  server,
  openConsole,
}) => {
  const {organiser} = await createRace(server, {draft: true});
  const page = await openConsole({staff: organiser});
  await expectWatchedEvent(page, FIRST_EVENT);
  await createRace(server, {name: SECOND_EVENT});
  await page.reload();

  await getButton(page, `Watch ${SECOND_EVENT}`).click();

  await expectWatchedEvent(page, SECOND_EVENT);
  await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeHidden();
});

test('a live event stays watched, with a notice of a second live event', async ({
  server,
  consolePage: page,
}) => {
  await expectWatchedEvent(page, FIRST_EVENT);
  await createRace(server, {name: SECOND_EVENT});

  await page.reload();

  await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeVisible();
  await expectWatchedEvent(page, FIRST_EVENT);
});
