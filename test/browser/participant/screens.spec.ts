import {expect} from '@playwright/test';
import {ok} from '../../support/testClient';
import {expectAccessible} from '../support/accessibility';
import {getButton, getDialog, getVisibleText} from '../support/locators';
import {PING_INTERVAL_MS, test} from './fixtures';

test('each screen from Join to Settings passes the accessibility check', async ({
  phone,
  entrant,
}) => {
  const {page} = phone;
  await expect(getButton(page, 'Join')).toBeVisible();
  await expectAccessible(page);
  await phone.enterCode(entrant.code);

  for (const buttonName of ['This is me', 'Continue', 'Settings', 'Back']) {
    await expect(getButton(page, buttonName)).toBeVisible();
    await expectAccessible(page);
    await getButton(page, buttonName).click();
  }
});

test('an offline SOS offers a text message with the coordinates, without scrolling', async ({
  trackingPhone,
}) => {
  const {page} = trackingPhone;
  await trackingPhone.set({
    airplaneMode: true,
    batterySaver: true,
    battery: 10,
  });
  await page.getByLabel('Battery: 10%').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'SOS')).toBeInViewport({ratio: 1});

  await trackingPhone.holdSos();

  await expect(getVisibleText(page, 'Sending…')).toBeInViewport();
  await expect(getButton(page, 'Text race control')).toBeInViewport({ratio: 1});
  await expectAccessible(page);
  await getButton(page, 'Text race control').click();
  await expect
    .poll(async () =>
      decodeURIComponent((await trackingPhone.openedLinks())[0]),
    )
    .toMatch(
      /^sms:\+447700900100\?body=SOS from bib 020, Zoë Müller\. At 53\.\d{5}, -2\.\d{5}/,
    );
});

test('a short press on SOS shows a countdown and raises no alert', async ({
  trackingPhone: {page},
}) => {
  await getButton(page, 'SOS').hover();
  await page.mouse.down();
  await expect(getVisibleText(page, 'Keep holding')).toBeVisible();

  await page.mouse.up();

  await expect(getVisibleText(page, 'Hold for 3 seconds')).toBeVisible();
  const sos = await page.evaluate(
    () => window.standIn.tracker.store.getState().session!.sos,
  );
  expect(sos).toBeNull();
});

test('STOP on the course offers withdrawal', async ({
  race,
  entrant,
  trackingPhone: {page},
}) => {
  await getButton(page, 'STOP').click();
  await expect(getDialog(page)).toContainText('Are you withdrawing');
  await expectAccessible(page);

  await getButton(page, 'Stop and withdraw').click();

  await expect(getVisibleText(page, 'You are withdrawing')).toBeInViewport();
  await expect
    .poll(() => ok(race.organiser.get(`/participants/${entrant.id}`)))
    .toMatchObject({raceStatus: 'withdrawing'});
});

test('after a 401, "Join again" restores tracking', async ({
  race,
  entrant,
  trackingPhone,
  passTime,
}) => {
  const {page} = trackingPhone;
  await ok(race.organiser.post(`/participants/${entrant.id}/reset-device`));
  await passTime(PING_INTERVAL_MS);
  await expect(getVisibleText(page, 'No GPS')).toBeVisible();

  await getButton(page, 'Join again').click();
  await trackingPhone.enterCode(entrant.code);

  await expect(getVisibleText(page, 'On route')).toBeVisible();
  await expect(page.getByLabel('Points queued: 0')).toBeVisible();
  const {items} = await ok(
    race.organiser.get(`/participants/${entrant.id}/points`),
  );
  expect(items).toHaveLength(2);
});

test('leaving the event warns of unsent points', async ({
  trackingPhone,
  passTime,
}) => {
  const {page} = trackingPhone;
  await trackingPhone.set({airplaneMode: true});
  await passTime(PING_INTERVAL_MS);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Leave event').click();

  await expect(getDialog(page)).toContainText('Not sent yet: 1 point');
  await expectAccessible(page);
});
