import {expect} from '@playwright/test';
import {addEntrant, joinRunner} from '../../support/builders';
import {submitDialog, uploadFile} from '../support/actions';
import {SCREENS} from '../support/fixtures';
import {
  getButton,
  getDialog,
  getTextField,
  getVisibleText,
} from '../support/locators';
import {test} from './fixtures';

test('an edit with a duplicate bib is rejected and keeps the other changes', async ({
  race,
  openEventPage,
}) => {
  await addEntrant(race, {bib: '20', name: 'Jo Müller'});
  await addEntrant(race, {bib: '21'});
  const page = await openEventPage('/start-list', SCREENS.phone);
  await getButton(page, /Jo Müller/).click();
  await getTextField(page, 'Name').fill('Joanna Müller');

  await getTextField(page, 'Bib').fill('21');
  await getButton(page, 'Save').click();
  await expect(getDialog(page).getByRole('alert')).toContainText('21');
  await getTextField(page, 'Bib').fill('22');
  await submitDialog(page, 'Save');

  await expect(getButton(page, '22 Joanna Müller')).toBeVisible();
});

test('"Reset phone" revokes the token of the bound phone', async ({
  race,
  openEventPage,
}) => {
  const runner = await joinRunner(race, {name: 'Jo Müller'});
  const page = await openEventPage('/start-list', SCREENS.phone);

  await getButton(page, /Jo Müller/).click();
  await getButton(page, 'Reset phone').click();
  await getButton(getDialog(page), 'Reset phone').click();

  await expect(getVisibleText(page, 'Not in use on any phone')).toBeVisible();
  expect((await runner.get('/me')).status).toBe(401);
});

test('removing the only participant shows the empty state', async ({
  race,
  openEventPage,
}) => {
  await addEntrant(race, {name: 'Jo Müller'});
  const page = await openEventPage('/start-list', SCREENS.phone);

  await getButton(page, /Jo Müller/).click();
  await getButton(page, 'Remove participant').click();
  await submitDialog(page, 'Remove participant');

  await expect(getVisibleText(page, 'Nobody is entered yet')).toBeVisible();
});

test('a CSV file with a duplicate bib is rejected with its row number', async ({
  openEventPage,
}) => {
  const page = await openEventPage('/start-list/import', SCREENS.phone);

  await uploadFile(
    getButton(page, 'Choose CSV file'),
    'entries.csv',
    'Bib,Name\n1,Ada Moss\n1,Ben Okoro',
  );

  await expect(getVisibleText(page, 'Nothing was imported')).toBeVisible();
  await expect(page.getByText('Row 3', {exact: true})).toBeVisible();
});

test('a start list covered by another screen renders no rows', async ({
  race,
  openEventPage,
}) => {
  await addEntrant(race, {name: 'Jo Müller'});
  const page = await openEventPage('/start-list', SCREENS.phone);
  await expect(page.getByText('Jo Müller')).toBeVisible();

  await getButton(page, 'Import CSV').click();

  await expect(page.getByText('Jo Müller')).not.toBeAttached();
});
