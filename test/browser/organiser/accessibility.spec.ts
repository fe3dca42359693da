import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {joinRunner} from '../../support/builders';
import {expectAccessible} from '../support/accessibility';
import {SCREENS} from '../support/fixtures';
import {getButton, getDialog, getVisibleText} from '../support/locators';
import {test} from './fixtures';

/** Each screen, a text that shows it has loaded, and the buttons that open its dialogs. */
const EVENT_SCREENS = [
  {subpath: '', loadedText: 'Still to do', dialogButtons: [/^Close event/]},
  {
    subpath: '/edit',
    loadedText: 'Name and time',
    dialogButtons: [/^Start date/, /^Time zone/],
  },
  {
    subpath: '/courses',
    loadedText: /^Finish$/,
    dialogButtons: [/^Add a course/],
  },
  {
    subpath: '/checkpoints',
    loadedText: 'Add checkpoint',
    dialogButtons: [/^Add checkpoint/],
  },
  {
    subpath: '/start-list',
    loadedText: 'Jo Müller',
    dialogButtons: [/Jo Müller/],
  },
  {
    subpath: '/start-list/import',
    loadedText: 'What the file needs',
    dialogButtons: [],
  },
  {subpath: '/codes', loadedText: 'Send by e-mail', dialogButtons: []},
  {subpath: '/staff', loadedText: 'Organiser · you', dialogButtons: []},
  {
    subpath: '/readiness',
    loadedText: 'Jo Müller',
    dialogButtons: [/Jo Müller/],
  },
];

const expectLoadedAndAccessible = async (page: Page) => {
  await expect(getVisibleText(page, /^Loading /)).toHaveCount(0);
  await expectAccessible(page);
};

test('each screen and dialog of an event passes the axe check', async ({
  race,
  openEventPage,
}) => {
  test.slow();
  await joinRunner(race, {name: 'Jo Müller', email: 'jo@example.org'});
  const page = await openEventPage();

  for (const {subpath, loadedText, dialogButtons} of EVENT_SCREENS) {
    await test.step(subpath || '/', async () => {
      await page.goto(`/console/events/${race.event.id}${subpath}`);
      await expect(getVisibleText(page, loadedText)).toBeVisible();
      await expectLoadedAndAccessible(page);

      for (const buttonName of dialogButtons) {
        await getButton(page, buttonName).click();
        await expect(getDialog(page)).toBeVisible();
        await expectLoadedAndAccessible(page);
        await page.keyboard.press('Escape');
      }
    });
  }
});

test('the event list passes the axe check at phone size', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    path: '/console/events',
    viewport: SCREENS.smallPhone,
  });

  await expect(getButton(page, /^Ridge Trail/)).toBeVisible();
  await expectAccessible(page);
});
