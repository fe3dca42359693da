import {expect} from '@playwright/test';
import {toGpx} from '../../../dev/simulation/gpx';
import {createRace} from '../../support/builders';
import {ok} from '../../support/testClient';
import {ORGANISER} from '../../support/testServer';
import {
  createEventWithForm,
  openSection,
  setServerClockToSystemTime,
} from '../organiser/actions';
import {signInWithForm, submitDialog, uploadFile} from '../support/actions';
import {test} from '../support/fixtures';
import {getButton, getTextField} from '../support/locators';

test('check 11: a GPX file with no points is rejected with a message', async ({
  server,
  openConsole,
}) => {
  const {organiser, event} = await createRace(server, {draft: true});
  const page = await openConsole({
    staff: organiser,
    path: `/console/events/${event.id}/courses`,
  });

  await uploadFile(getButton(page, 'Upload GPX file'), 'empty.gpx', toGpx([]));

  await expect(page.getByRole('alert')).toContainText(
    'no track or route points',
  );
  const {courses} = await ok(organiser.get(`/events/${event.id}`));
  expect(courses).toMatchObject([{route: null}]);
});

test('check 12: a new organiser creates an event, adds a participant and generates a redeemable code', async ({
  server,
  openConsole,
  openPhone,
}) => {
  setServerClockToSystemTime(server);
  const page = await openConsole();
  await signInWithForm(page, server, ORGANISER);

  await createEventWithForm(page, 'Harbour 10K');
  await openSection(page, 'Start list');
  await getButton(page, 'Add participant').click();
  await getTextField(page, 'Name').fill('Seán O’Brien');
  await getTextField(page, 'Bib').fill('12');
  await getTextField(page, 'Emergency contact').fill('Aoife, 07700 900456');
  await submitDialog(page, 'Save');
  await openSection(page, 'Codes');
  await getButton(page, 'Generate codes').click();

  const code = await getButton(page, /Seán O’Brien/)
    .getByText(/^[A-Z0-9]{8}$/)
    .innerText();
  const phone = await openPhone();
  await phone.enterCode(code);
  await expect(phone.page.getByText('Seán O’Brien')).toBeVisible();
  await expect(phone.page.getByText('Harbour 10K')).toBeVisible();
});
