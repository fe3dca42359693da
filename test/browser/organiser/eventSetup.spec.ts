import {expect} from '@playwright/test';
import {addStaff, createRace} from '../../support/builders';
import {submitDialog} from '../support/actions';
import {SCREENS} from '../support/fixtures';
import {
  getButton,
  getTab,
  getTextField,
  getVisibleText,
} from '../support/locators';
import {getSidebar} from './actions';
import {test} from './fixtures';

test('a staffed checkpoint with a cut-off is added by kilometre', async ({
  openEventPage,
}) => {
  const page = await openEventPage('/checkpoints');

  await getButton(page, 'Add checkpoint').click();
  await getTextField(page, 'Checkpoint name').fill('Soup tent');
  await getTextField(page, 'Kilometres from the start').fill('12,5');
  await page.getByRole('checkbox', {name: 'Staffed'}).click();
  await page.getByRole('checkbox', {name: 'Has a cut-off'}).click();
  await getTextField(page, 'Cut-off time').fill('1430');
  await submitDialog(page, 'Save');

  await expect(getButton(page, /Soup tent/)).toContainText(
    /km 12\.5 · cut-off Sat 14:30.*Staffed/,
  );
});

test('an operator is assigned and removed on the Staff screen', async ({
  openEventPage,
}) => {
  const page = await openEventPage('/staff');
  const removeButton = getButton(page, 'Remove radio@example.org');

  await getTextField(page, 'E-mail address').fill('Radio@example.org');
  await page.keyboard.press('Enter');
  await removeButton.click();
  await submitDialog(page, 'Remove');

  await expect(removeButton).toBeHidden();
});

test('an operator sees only the Overview and Readiness sections', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: await addStaff(race),
    path: `/console/events/${race.event.id}`,
  });

  await expect(getSidebar(page).getByRole('button')).toHaveText([
    /All events/,
    /Overview/,
    /Readiness/,
  ]);
  await expect(getVisibleText(page, 'This event is live')).toBeVisible();
  await expect(getButton(page, 'Close event')).toBeHidden();
});

test('opening another event does not change the watched event', async ({
  server,
  race,
  openConsole,
}) => {
  await createRace(server, {name: 'Autumn Ultra', draft: true});
  const page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.phone,
  });

  await getTab(page, 'Events').click();
  await getButton(page, /^Autumn Ultra/).click();
  await expect(getVisibleText(page, 'Still to do')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Watch Autumn Ultra')).toBeVisible();
  await expect(getButton(page, 'Watch Ridge Trail')).toBeHidden();
});
