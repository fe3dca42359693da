import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {test} from '../support/fixtures';
import {
  getButton,
  getTab,
  getTextField,
  getVisibleText,
} from '../support/locators';

const NOTE = 'Ambulance called to km 12';

const openLog = async (page: Page) => {
  await getTab(page, /^Alerts/).click();
  await getTab(page, 'Log').click();
};

test('a draft note survives a tab change and is logged with its author', async ({
  consolePage: page,
  race,
}) => {
  await openLog(page);
  await getTextField(page, 'Note').fill(NOTE);

  await getTab(page, 'Map').click();
  await openLog(page);
  await getButton(page, 'Add note').click();

  await expect(getTextField(page, 'Note')).toHaveValue('');
  await expect(getVisibleText(page, NOTE).locator('..')).toContainText(
    race.organiser.email,
  );
});

for (const [situation, typedValue] of [
  ['replaces', 'Medic on the way'],
  ['follows', `${NOTE} Medic on the way`],
]) {
  test(`text that ${situation} a note while it is being saved is kept`, async ({
    consolePage: page,
  }) => {
    await openLog(page);
    const heldRequests = [];
    await page.route(/\/log$/, request => heldRequests.push(request));
    await getTextField(page, 'Note').fill(NOTE);
    await getButton(page, 'Add note').click();
    await expect.poll(() => heldRequests.length).toBe(1);

    await getTextField(page, 'Note').fill(typedValue);
    await heldRequests[0].continue();

    await expect(getButton(page, 'Add note')).toBeEnabled();
    await expect(getTextField(page, 'Note')).toHaveValue('Medic on the way');
  });
}
