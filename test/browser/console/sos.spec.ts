import {expect} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import {addStaff} from '../../support/builders';
import {ok} from '../../support/testClient';
import {SCREENS, test} from '../support/fixtures';
import {getButton, getTab, getVisibleText} from '../support/locators';
import {
  addTrackedRunner,
  getAlertCard,
  getHeading,
  getSosBanner,
  getStateCount,
  spyOnTones,
  TOM,
  ZOE,
} from './helpers';

const SOS_CARD_NAME = 'SOS: 020 Zoë Müller';
const SOS_REPEAT_MS = 4 * SECOND_MS;

let zoe;

test.beforeEach(async ({race}) => {
  zoe = await addTrackedRunner(race, ZOE);
});

test('an open SOS shows its banner and sounds on every staff screen', async ({
  race,
  openConsole,
  passTime,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.phone,
  });
  const getToneCount = await spyOnTones(page);
  await zoe.sendSos();

  for (const screenLink of [
    getTab(page, 'Map'),
    getTab(page, 'Participants'),
    getButton(page, /^020 Zoë Müller/),
    getTab(page, 'Alerts'),
    getTab(page, 'Events'),
  ]) {
    await screenLink.click();
    await expect(getSosBanner(page)).toBeVisible();
    const previousToneCount = await getToneCount();
    await passTime(SOS_REPEAT_MS);
    await expect
      .poll(getToneCount, {intervals: [50]})
      .toBeGreaterThan(previousToneCount);
  }
});

test('acknowledging an SOS ends its banner and sound on another console', async ({
  race,
  consolePage: page,
  passTime,
}) => {
  const getToneCount = await spyOnTones(page);
  await getStateCount(page, 'Active: 1').click();
  const alert = await zoe.sendSos();
  await expect(getSosBanner(page)).toBeVisible();

  const operator = await addStaff(race);
  await ok(operator.patch(`/alerts/${alert.id}`, {state: 'acknowledged'}));

  await expect(getSosBanner(page)).toBeHidden();
  const toneCountWhenAcknowledged = await getToneCount();
  await passTime(2 * SOS_REPEAT_MS);
  // The header clock and the alarm are updated by the same timer.
  await expect(page.getByRole('banner')).toContainText('10:00:08');
  expect(await getToneCount()).toBe(toneCountWhenAcknowledged);
});

test('the blocked-sound notice shows until the first click', async ({
  consolePage: page,
}) => {
  // Playwright's scripts count as user activation, so the autoplay policy never applies.
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  await page.reload();
  await expect(getVisibleText(page, 'Sound is blocked')).toBeVisible();

  await getHeading(page, 'Ridge Trail').click();

  await expect(getVisibleText(page, 'Sound is blocked')).toBeHidden();
});

test('concurrent acknowledgements show the same operator on both consoles', async ({
  race,
  openConsole,
}) => {
  await zoe.sendSos();
  const pages = [
    await openConsole({staff: race.organiser}),
    await openConsole({staff: await addStaff(race)}),
  ];
  const heldRequests = [];
  for (const page of pages) {
    await page.route(/\/alerts\/\d+$/, request => heldRequests.push(request));
    await getButton(page, 'Acknowledge').click();
  }
  await expect.poll(() => heldRequests.length).toBe(2);

  await Promise.all(heldRequests.map(request => request.continue()));

  await expect(getSosBanner(pages[0])).toBeHidden();
  const {alerts} = await ok(race.organiser.get(`/participants/${zoe.id}`));
  for (const page of pages) {
    await expect(getAlertCard(page, SOS_CARD_NAME)).toContainText(
      `Acknowledged by ${alerts[0].acknowledgedByEmail}`,
    );
  }
});

test('an SOS raised again during the confirmation is not resolved', async ({
  race,
  consolePage: page,
  passTime,
}) => {
  await zoe.sendSos();
  await getButton(page, 'Resolve').click();
  await passTime(SECOND_MS);
  await zoe.sendSos();

  await getButton(page, 'Resolve SOS').click();

  await expect(
    getAlertCard(page, SOS_CARD_NAME).getByRole('alert'),
  ).toContainText('again');
  const {alerts} = await ok(race.organiser.get(`/participants/${zoe.id}`));
  expect(alerts).toMatchObject([{state: 'open'}]);
});

test('the copy button for rescuers is in a laptop’s viewport for a stopped runner’s SOS', async ({
  consolePage: page,
}) => {
  await zoe.stopTracking();
  await zoe.sendSos();

  await getSosBanner(page).click();

  await expect(
    getVisibleText(page, 'Stopped tracking mid-course'),
  ).toBeVisible();
  await expect(getButton(page, 'Copy text for rescuers')).toBeInViewport({
    ratio: 1,
  });
});

test('a new SOS card precedes older cards in DOM order', async ({
  race,
  consolePage: page,
  passTime,
}) => {
  const tom = await addTrackedRunner(race, TOM);
  await tom.sendSos();
  await expect(getAlertCard(page, /^SOS:/)).toBeVisible();
  await passTime(SECOND_MS);

  await zoe.sendSos();

  await expect(getAlertCard(page, /^SOS:/)).toContainText([ZOE.name, TOM.name]);
});
