import {test as base, expect} from '@playwright/test';
import {MINUTE_MS} from '../../../core/clock';
import {dropDatabase} from '../../../dev/database';
import {TEST_LOGINS} from '../../../dev/logins';
import {spawnDevServer} from '../../dev/spawnDevServer';
import {expectAccessible} from '../support/accessibility';
import {SCREENS} from '../support/fixtures';
import {getButton, getCoordinates, getMarker} from '../support/locators';

type DevServer = ReturnType<typeof spawnDevServer> & {url: URL};

const test = base.extend<{devServer: DevServer}>({
  devServer: async ({}, provide) => {
    const devServer = spawnDevServer();
    try {
      await expect
        .poll(devServer.getOutput, {timeout: 2 * MINUTE_MS})
        .toContain(TEST_LOGINS.operator);
      const url = new URL(devServer.getOutput().match(/http:\S+/)![0]);
      await provide({...devServer, url});
      await dropDatabase(`sweepline_dev_${url.port}`);
    } finally {
      devServer.child.kill('SIGKILL');
    }
  },
});

// Vite compiles each module on its first request, and this test runs on the system clock.
const slowExpect = expect.configure({timeout: MINUTE_MS});
test.use({viewport: SCREENS.laptop, actionTimeout: MINUTE_MS});
test.describe.configure({timeout: 4 * MINUTE_MS});

test('npm run dev: an operator sees a participant who joins by code move among the demo field', async ({
  devServer,
  page,
}) => {
  const consoleFrame = page.getByTitle('Console', {exact: true}).contentFrame();
  const phoneFrame = page.getByTitle('Phone', {exact: true}).contentFrame();

  await test.step('the operator signs in and sees the field', async () => {
    await page.goto(devServer.url.href);
    await getButton(page, TEST_LOGINS.operator).click();
    await slowExpect(page.getByRole('region', {name: 'Mailbox'})).toContainText(
      new RegExp(`sign-in code\\s*${TEST_LOGINS.operator}`),
    );
    await slowExpect(
      consoleFrame.getByRole('checkbox', {name: /^Active: 1\d\d$/}),
    ).toBeVisible();
  });

  const bib =
    await test.step('the participant joins and presses START', async () => {
      await getButton(phoneFrame, 'Join').click();
      await slowExpect(getButton(phoneFrame, 'This is me')).toBeVisible();
      const confirmedBib = await phoneFrame.getByText(/^\d+$/).innerText();
      await getButton(phoneFrame, 'This is me').click();
      await getButton(phoneFrame, 'Continue').click();
      await getButton(page, 'While using the app').click();
      await getButton(page, 'Allow all the time').click();
      await getButton(page, 'Allow').click();
      await getButton(phoneFrame, 'START TRACKING').click();
      return confirmedBib;
    });

  await test.step('the marker moves while the phone is locked', async () => {
    await slowExpect(getMarker(consoleFrame, bib)).toHaveAttribute(
      'data-marker',
      'active',
    );
    const firstCoordinates = await getCoordinates(consoleFrame).innerText();
    await getButton(page, 'Lock').click();
    await expectAccessible(page, {exclude: 'iframe'});
    await slowExpect(getCoordinates(consoleFrame)).not.toHaveText(
      firstCoordinates,
    );
  });

  await test.step('SIGINT stops the server with exit code 0', async () => {
    devServer.child.kill('SIGINT');
    expect(await devServer.exitCode).toBe(0);
  });
});
