import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {MINUTE_MS} from '../../../core/clock';
import {runSweep} from '../../support/runSweep';
import {expectAccessible} from '../support/accessibility';
import {SCREENS, test} from '../support/fixtures';
import {
  getButton,
  getMarker,
  getTab,
  getVisibleText,
} from '../support/locators';
import {addTrackedRunner, getAlertCard, TOM, ZOE} from './helpers';

/** Clicks each link, waits for its content, and runs axe. */
const expectScreensAccessible = async (
  page: Page,
  screens: [link: Locator, content: Locator][],
) => {
  for (const [link, content] of screens) {
    await link.click();
    await expect(content.first()).toBeVisible();
    await expectAccessible(page);
  }
};

test.beforeEach(async ({server, race, passTime}) => {
  await addTrackedRunner(race, TOM);
  await passTime(3 * MINUTE_MS);
  await runSweep(server);
  const zoe = await addTrackedRunner(race, ZOE);
  await zoe.sendSos();
});

test('committee screens have no axe violations at phone size', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.smallPhone,
  });
  await expectScreensAccessible(page, [
    [getTab(page, 'Map'), getMarker(page, ZOE.bib)],
    [getMarker(page, ZOE.bib), getButton(page, 'Mark SOS resolved')],
    [getTab(page, 'Participants'), getButton(page, /^020 Zoë/)],
    [getTab(page, 'Roll call'), getVisibleText(page, 'Last runner on course')],
    [getTab(page, 'Checkpoints'), getButton(page, /To come/)],
    [getTab(page, 'Alerts'), getAlertCard(page, /^SOS:/)],
    [getTab(page, 'Stale'), getAlertCard(page, /^Stale:/)],
    [getTab(page, 'Log'), getVisibleText(page, TOM.name)],
    [getTab(page, 'Messages'), getButton(page, 'Send message')],
  ]);
});

test('committee screens have no axe violations at wall size', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.wall,
  });
  await expectScreensAccessible(page, [
    [getMarker(page, ZOE.bib), getButton(page, 'Mark SOS resolved')],
    [getTab(page, 'Participants'), getButton(page, /To come/)],
    [getTab(page, 'Alerts'), getButton(page, 'Export log')],
  ]);
});
