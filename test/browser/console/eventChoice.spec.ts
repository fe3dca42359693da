import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {DAY_MS, SECOND_MS} from '../../../core/clock';
import {closeEvent, createRace} from '../../support/builders';
import {test} from '../support/fixtures';
import {getButton, getTab, getVisibleText} from '../support/locators';
import {addTrackedRunner, getSosBanner, spyOnTones, ZOE} from './helpers';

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

test.describe('with a second live event', () => {
  let secondRace;

  test.beforeEach(async ({server, consolePage: page}) => {
    await expectWatchedEvent(page, FIRST_EVENT);
    secondRace = await createRace(server, {name: SECOND_EVENT});
    await page.reload();
  });

  test('a notice says that it is not watched', async ({consolePage: page}) => {
    await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeVisible();
  });

  test('its SOS is shown after that notice was dismissed', async ({
    consolePage: page,
  }) => {
    await getButton(page, 'Got it').click();
    await expect(getVisibleText(page, LIVE_EVENT_NOTICE)).toBeHidden();
    const zoe = await addTrackedRunner(secondRace, ZOE);

    await zoe.sendSos();

    await expect(getSosBanner(page)).toContainText(`In ${SECOND_EVENT}`);
  });

  test('its SOS can be acknowledged through Respond', async ({
    consolePage: page,
  }) => {
    const zoe = await addTrackedRunner(secondRace, ZOE);
    await zoe.sendSos();

    await getSosBanner(page).click();
    await expectWatchedEvent(page, SECOND_EVENT);
    await getButton(page.getByRole('main'), 'Acknowledge').click();

    await expect(getSosBanner(page)).toBeHidden();
  });

  test('its SOS sounds repeatedly', async ({consolePage: page}) => {
    const getToneCount = await spyOnTones(page);
    const zoe = await addTrackedRunner(secondRace, ZOE);

    await zoe.sendSos();

    await expect.poll(getToneCount).toBeGreaterThan(0);
    await expect.poll(getToneCount).toBeGreaterThan(1);
  });
});
