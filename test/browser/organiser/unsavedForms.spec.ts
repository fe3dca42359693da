import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {
  addTrackedRunner,
  getRegion,
  getSosBanner,
  ZOE,
} from '../console/helpers';
import {SCREENS} from '../support/fixtures';
import {
  getButton,
  getCoordinates,
  getDialog,
  getTab,
  getTextField,
} from '../support/locators';
import {test} from './fixtures';

let zoe;
let page: Page;

test.beforeEach(async ({race, openConsole}) => {
  zoe = await addTrackedRunner(race, ZOE);
  page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.smallPhone,
  });
  await getTab(page, 'Events').click();
});

test('Respond on an unsaved event form opens the participant', async () => {
  await getButton(page, 'New event').click();
  await getTextField(page, 'Event name').fill('Valley 10K');
  await zoe.sendSos();

  await getSosBanner(page).click();

  await expect(getCoordinates(page)).toHaveText(zoe.coordinates);
});

test('a save that finishes after Respond leaves the participant open', async () => {
  await getButton(page, /^Ridge Trail/).click();
  await getButton(page, /^Edit/).click();
  await getTextField(page, 'Event name').fill('Valley 10K');
  const heldRequests = [];
  await page.route(/\/events\/\d+$/, request => heldRequests.push(request), {
    times: 1,
  });
  await getButton(page, 'Save').click();
  await zoe.sendSos();
  await getSosBanner(page).click();

  await heldRequests[0].continue();

  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await expect(getCoordinates(page)).toHaveText(zoe.coordinates);
});

test('a dialog is hidden when browser forward covers its screen', async () => {
  await getButton(page, /^Ridge Trail/).click();
  await zoe.sendSos();
  await getSosBanner(page).click();
  await page.waitForURL(zoe.detailPath);
  await page.goBack();
  await getButton(page, 'Close event').click();
  await expect(getDialog(page)).toBeVisible();

  await page.goForward();

  await expect(getDialog(page)).toBeHidden();
});

test.describe('with an unsaved participant dialog', () => {
  const respondToSos = async () => {
    await zoe.sendSos();
    await getSosBanner(getDialog(page)).click();
  };

  test.beforeEach(async () => {
    await getButton(page, /^Ridge Trail/).click();
    await getButton(page, /^Start list/).click();
    await getButton(page, 'Add participant').click();
    await getTextField(page, 'Name').fill('Ada Moss');
  });

  test('an SOS can be acknowledged', async () => {
    await respondToSos();

    await getButton(page, 'Acknowledge').click();

    await expect(getSosBanner(page)).toBeHidden();
  });

  test('the input is restored after responding to an SOS', async () => {
    await respondToSos();

    await getButton(page, 'Back').click();

    await expect(getTextField(page, 'Name')).toHaveValue('Ada Moss');
  });

  test('a tab pressed after responding opens once the input is discarded', async () => {
    await respondToSos();

    await getTab(page, 'Map').click();
    await getButton(page, 'Discard').click();

    await expect(getRegion(page, 'Live map')).toBeVisible();
  });

  test('a confirmation shares its modal', async () => {
    await getButton(page, 'Cancel').click();

    await expect(getButton(page, 'Discard')).toBeVisible();
    await expect(getDialog(page).getByText('Add participant')).toBeAttached();
  });

  test('browser back requires confirmation', async () => {
    await page.goBack();

    await getButton(page, 'Keep editing').click();

    await expect(getTextField(page, 'Name')).toHaveValue('Ada Moss');
  });
});
