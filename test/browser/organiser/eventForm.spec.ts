import {expect} from '@playwright/test';
import {ok} from '../../support/testClient';
import {submitDialog} from '../support/actions';
import {SCREENS} from '../support/fixtures';
import {getButton, getTextField, getVisibleText} from '../support/locators';
import {test} from './fixtures';

test('changing the time zone keeps the local start and end times', async ({
  race,
  openEventPage,
}) => {
  const page = await openEventPage('/edit', SCREENS.smallPhone);

  await getButton(page, 'Time zone: Europe/Paris').click();
  await getTextField(page, 'Search by city').fill('kathmandu');
  await submitDialog(page, 'Asia/Kathmandu');
  await getButton(page, 'Save').click();

  await expect(
    getVisibleText(page, 'Sat 12 Jun 2027, 10:00 to 18:00'),
  ).toBeVisible();
  expect(
    await ok(race.organiser.get(`/events/${race.event.id}`)),
  ).toMatchObject({
    startsAt: '2027-06-12T04:15:00.000Z',
    endsAt: '2027-06-12T12:15:00.000Z',
  });
});

test('an invalid end time shows its error beside the field', async ({
  openEventPage,
}) => {
  const page = await openEventPage('/edit', SCREENS.smallPhone);

  for (const [endTime, expectedError] of [
    ['', 'Enter a time'],
    ['25', 'Use 00:00 to 23:59'],
    ['9.30', 'Must be after the start'],
  ]) {
    await getTextField(page, 'End time').fill(endTime);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('main').getByRole('alert')).toHaveText(
      expectedError,
    );
  }
});

test('leaving the form with unsaved changes requires confirmation', async ({
  openEventPage,
}) => {
  const page = await openEventPage('/edit', SCREENS.smallPhone);
  await getTextField(page, 'Event name').fill('Renamed');

  await getButton(page, 'Cancel').click();
  await submitDialog(page, 'Keep editing');

  await expect(getTextField(page, 'Event name')).toHaveValue('Renamed');
});
