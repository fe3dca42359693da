import {expect} from '@playwright/test';
import {addStaff} from '../../support/builders';
import {ok} from '../../support/testClient';
import {ORGANISER} from '../../support/testServer';
import {expectAccessible} from '../support/accessibility';
import {readSignInCode, submitDialog} from '../support/actions';
import {SCREENS} from '../support/fixtures';
import {getButton, getTextField, getVisibleText} from '../support/locators';
import {test} from './fixtures';

test('an unreachable server shows a retry message and keeps the address', async ({
  openConsole,
}) => {
  const page = await openConsole({viewport: SCREENS.smallPhone});
  await getTextField(page, 'E-mail address').fill(ORGANISER);
  await page.context().setOffline(true);

  await getButton(page, 'Sign in').click();

  await expect(
    getVisibleText(page, 'Could not reach the server'),
  ).toBeVisible();
  await expect(getTextField(page, 'E-mail address')).toHaveValue(ORGANISER);
  await expectAccessible(page);
});

test('the mailed code is accepted after an incorrect one', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole({viewport: SCREENS.smallPhone});
  await getTextField(page, 'E-mail address').fill(ORGANISER);
  await getButton(page, 'Sign in').click();
  await getTextField(page, 'Sign-in code').fill('123');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);

  await getTextField(page, 'Sign-in code').fill(
    await readSignInCode(server, ORGANISER),
  );
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, 'Create your first event')).toBeVisible();
});

test('signing out revokes the session token', async ({race, openConsole}) => {
  const page = await openConsole({
    staff: race.organiser,
    path: '/console/events',
  });

  await getButton(page, 'Sign out').click();
  await submitDialog(page, 'Sign out');

  await expect(getTextField(page, 'E-mail address')).toBeVisible();
  expect((await race.organiser.get('/auth/session')).status).toBe(401);
});

test('a 401 response returns to Sign-in', async ({race, openEventPage}) => {
  await ok(race.organiser.delete('/auth/session'));

  const page = await openEventPage();

  await expect(getVisibleText(page, 'Your session has expired')).toBeVisible();
});

test('an operator whose only assignment is removed sees "Ask an organiser for access"', async ({
  race,
  openConsole,
}) => {
  const operator = await addStaff(race);
  const page = await openConsole({
    staff: operator,
    path: `/console/events/${race.event.id}`,
  });
  await expect(getVisibleText(page, 'This event is live')).toBeVisible();

  await ok(
    race.organiser.delete(`/events/${race.event.id}/staff/${operator.userId}`),
  );

  await expect(
    getVisibleText(page, 'Ask an organiser for access'),
  ).toBeVisible();
});

test('parsing error responses causes no Content-Security-Policy violation', async ({
  openConsole,
}) => {
  const page = await openConsole();
  const blockedUris = await page.evaluateHandle(() => {
    const uris: string[] = [];
    document.addEventListener('securitypolicyviolation', ({blockedURI}) =>
      uris.push(blockedURI),
    );
    return uris;
  });
  await getTextField(page, 'E-mail address').fill(ORGANISER);
  await getButton(page, 'Sign in').click();

  // Zod compiles a schema on its third parse.
  for (const incorrectCode of ['1', '2', '3']) {
    await getTextField(page, 'Sign-in code').fill(incorrectCode);
    await Promise.all([
      page.waitForResponse('/auth/session'),
      getButton(page, 'Sign in').click(),
    ]);
    await expect(page.getByRole('alert')).toContainText('code');
  }

  expect(await blockedUris.jsonValue()).toEqual([]);
});
