import {expect} from '@playwright/test';
import {addEntrant, closeEvent, joinRunner} from '../../support/builders';
import {test} from '../support/fixtures';
import {getVisibleText} from '../support/locators';

test('check 1: a valid code on a fresh phone shows the name and bib', async ({
  race,
  phone,
}) => {
  const {code} = await addEntrant(race, {name: 'Zoë Müller', bib: '007'});

  await phone.enterCode(code);

  await expect(phone.button('This is me')).toBeVisible();
  await expect(phone.page.getByText('Zoë Müller')).toBeVisible();
  await expect(phone.page.getByText('007', {exact: true})).toBeVisible();
  await expect(phone.page.getByText(race.event.name)).toBeVisible();
});

test('check 2: the code of a closed event is rejected and nothing is stored', async ({
  race,
  phone,
}) => {
  const {code} = await addEntrant(race);
  await closeEvent(race);

  await phone.enterCode(code);

  await expect(phone.page.getByText('Event has ended')).toBeVisible();
  expect(await phone.storedKeys()).toEqual([]);
});

test('check 3: a code bound to one phone is rejected on another', async ({
  race,
  phone,
}) => {
  const {code} = await joinRunner(race);

  await phone.enterCode(code);

  await expect(
    phone.page.getByText('Code already active on another phone'),
  ).toBeVisible();
});

test('check 4: "while using" permission disables START and shows settings guidance', async ({
  race,
  openPhone,
}) => {
  const {code} = await addEntrant(race);
  const phone = await openPhone({initial: {locationAnswer: 'while_using'}});
  const openSettingsButton = phone.page.getByRole('button', {
    name: 'Open settings',
  });
  await phone.enterCode(code);
  await phone.button('This is me').click();
  await phone.button('Continue').click();
  await expect(openSettingsButton).toBeVisible();

  await phone.restart();

  await expect(phone.button('START TRACKING')).toBeDisabled();
  await expect(
    getVisibleText(phone.page, '“Allow all the time”'),
  ).toBeVisible();
  await openSettingsButton.click();
  await expect.poll(() => phone.state()).toMatchObject({openedSettings: 'app'});
});
