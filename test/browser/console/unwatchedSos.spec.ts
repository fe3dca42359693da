import {expect} from '@playwright/test';
import {DAY_MS} from '../../../core/clock';
import {createRace} from '../../support/builders';
import {test} from '../support/fixtures';
import {getButton, getDialog, getVisibleText} from '../support/locators';
import {
  addTrackedRunner,
  blockRequests,
  getSosBanner,
  spyOnTones,
  ZOE,
} from './helpers';

const UNWATCHED_EVENT = 'Valley 10K';

let zoe;

test.beforeEach(async ({server, consolePage: page}) => {
  await expect(page.getByRole('banner')).toContainText('Ridge Trail');
  const unwatchedRace = await createRace(server, {name: UNWATCHED_EVENT});
  zoe = await addTrackedRunner(unwatchedRace, ZOE);
});

test('an SOS raised in an unwatched event appears without a reload', async ({
  consolePage: page,
}) => {
  await Promise.all([page.waitForResponse(/open-sos/), page.reload()]);

  await zoe.sendSos();

  await expect(getSosBanner(page)).toContainText(`In ${UNWATCHED_EVENT}`);
});

test.describe('an open SOS in an unwatched event', () => {
  test.beforeEach(async ({consolePage: page}) => {
    await zoe.sendSos();
    await page.reload();
    await expect(getSosBanner(page)).toBeVisible();
  });

  test('can be acknowledged through Respond', async ({consolePage: page}) => {
    await getSosBanner(page).click();

    await getButton(page.getByRole('main'), 'Acknowledge').click();

    await expect(getSosBanner(page)).toBeHidden();
  });

  test('is shown after that event’s tracking has ended', async ({
    consolePage: page,
    passTime,
  }) => {
    await passTime(DAY_MS / 2);

    await page.reload();

    await expect(page.getByRole('banner')).toContainText('22:00:00');
    await expect(getSosBanner(page)).toBeVisible();
  });

  test('is shown above a dialog', async ({race, consolePage: page}) => {
    await page.goto(`/console/events/${race.event.id}/start-list`);

    await getButton(page, 'Add participant').click();

    await expect(getSosBanner(getDialog(page))).toBeVisible();
  });

  test('keeps sounding while the server is unreachable', async ({
    consolePage: page,
  }) => {
    await blockRequests(page);

    const getToneCount = await spyOnTones(page);

    await expect.poll(getToneCount).toBeGreaterThan(0);
  });

  test('shows its position while the server is unreachable', async ({
    consolePage: page,
  }) => {
    await blockRequests(page);

    await getSosBanner(page).click();

    await expect(getVisibleText(page, zoe.coordinates)).toBeVisible();
  });
});
