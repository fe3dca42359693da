import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {addEntrant, closeEvent, startRunner} from '../../support/builders';
import {ok} from '../../support/testClient';
import {submitDialog} from '../support/actions';
import {getButton, getDialog, getVisibleText} from '../support/locators';
import {test} from './fixtures';

test('closing first lists each unresolved SOS and each participant still out', async ({
  race,
  openEventPage,
}) => {
  const sosRunner = await startRunner(race, {bib: '7', name: 'Ines Costa'});
  await startRunner(race, {bib: '8', name: 'Omar Haddad'});
  await ok(sosRunner.post('/alerts', {}));
  const page = await openEventPage();

  await getButton(page, 'Close event').click();

  await expect(getDialog(page)).toContainText(
    /1 participant with an unresolved SOS.*7 Ines Costa.*2 participants still out.*8 Omar Haddad/,
  );
  await submitDialog(page, 'Close anyway');
  await expect(getVisibleText(page, 'Codes no longer work')).toBeVisible();
});

test('the overview of a closed event exports the roll call', async ({
  race,
  openEventPage,
}) => {
  await addEntrant(race, {name: 'Ines Costa'});
  await closeEvent(race);
  const page = await openEventPage();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export the roll call').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Ines Costa');
});

test('erasing a closed event deletes its emergency contacts', async ({
  race,
  openEventPage,
}) => {
  const {id} = await addEntrant(race);
  await closeEvent(race);
  const page = await openEventPage();

  await getButton(page, 'Erase positions and contacts').click();
  await submitDialog(page, 'Erase');

  await expect(getVisibleText(page, 'were erased on')).toBeVisible();
  expect(await ok(race.organiser.get(`/participants/${id}`))).toMatchObject({
    emergencyContact: '',
  });
});

test('the console labels an erased event’s position and contact as erased', async ({
  race,
  openConsole,
}) => {
  const {organiser, event} = race;
  const {id} = await startRunner(race, {bib: '7', name: 'Ines Costa'});
  await closeEvent(race);
  await ok(organiser.post(`/events/${event.id}/erase`));

  const page = await openConsole({
    staff: organiser,
    path: `/console/participants/${id}`,
  });

  await expect(getButton(page, /^7 Ines Costa/)).toContainText(
    'Position erased',
  );
  await expect(getVisibleText(page, /^Erased$/)).toBeVisible();
});
