import {expect} from '@playwright/test';
import {MINUTE_MS} from '../../../core/clock';
import {test} from '../support/fixtures';
import {getCoordinates, getMarker, getVisibleText} from '../support/locators';
import {addTrackedRunner, blockRequests, getSosBanner, ZOE} from './helpers';

const FEED_LOST_NOTICE =
  'Live feed lost. No positions or alarms since 10:00:00.';

let zoe;
let page;

test.beforeEach(async ({race, openConsole}) => {
  zoe = await addTrackedRunner(race, ZOE);
  page = await openConsole({staff: race.organiser});
  await expect(getMarker(page, ZOE.bib)).toHaveAttribute(
    'data-marker',
    'active',
  );
});

test('a lost feed is reported, and markers turn stale after 3 minutes', async ({
  passTime,
}) => {
  await blockRequests(page);
  await expect(getVisibleText(page, FEED_LOST_NOTICE)).toBeVisible();

  await passTime(3 * MINUTE_MS);

  await expect(getMarker(page, ZOE.bib)).toHaveAttribute(
    'data-marker',
    'stale',
  );
});

test('an SOS raised while the feed is lost appears after reconnection', async () => {
  await blockRequests(page);
  await expect(getVisibleText(page, FEED_LOST_NOTICE)).toBeVisible();
  await zoe.sendSos();

  await page.unrouteAll();

  await expect(getSosBanner(page)).toBeVisible();
  await expect(getVisibleText(page, FEED_LOST_NOTICE)).toBeHidden();
});

test('polling delivers an SOS while only the stream is blocked', async () => {
  await blockRequests(page, /\/live$/);

  await zoe.sendSos();

  await expect(getVisibleText(page, 'Checking every 15 s')).toBeVisible();
  // Allows for an SOS that is stored just after the first poll.
  await expect(getSosBanner(page)).toBeVisible({timeout: MINUTE_MS / 2});
});

test('Participant Detail shows the last known position while the server is unreachable', async () => {
  await blockRequests(page);

  await getMarker(page, ZOE.bib).click();

  await expect(
    getVisibleText(page, 'Could not reach the server'),
  ).toBeVisible();
  await expect(getCoordinates(page)).toHaveText(zoe.coordinates);
});
