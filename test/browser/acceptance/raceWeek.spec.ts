import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import {wanderingCourse} from '../../../dev/simulation/courses';
import {toGpx} from '../../../dev/simulation/gpx';
import {signIn} from '../../support/builders';
import {
  createEventWithForm,
  openSection,
  setServerClockToSystemTime,
} from '../organiser/actions';
import {expectAccessible} from '../support/accessibility';
import {submitDialog, uploadFile} from '../support/actions';
import {SCREENS, test} from '../support/fixtures';
import {
  getButton,
  getTab,
  getTextField,
  getVisibleText,
} from '../support/locators';

const START_LIST_CSV = [
  'Bib;Name;E-mail;Course;Shirt',
  '1;Ada Moss;ada@example.org;Marathon;M',
  '2;Ben Okoro;ben@example.org;10K;L',
  '3;Cleo Varga;;10K;S',
].join('\n');
const MESSAGE = 'Race stopped: shelter at the next aid station';

const uploadRoute = (page: Page, lengthM: number) =>
  uploadFile(
    getButton(page, 'Upload GPX file'),
    'route.gpx',
    toGpx([wanderingCourse({lengthM})]),
  );

test('race week: from an empty account to a message on a locked phone', async ({
  server,
  devices,
  openConsole,
  openPhone,
  passTime,
}) => {
  test.slow();
  setServerClockToSystemTime(server);
  const page = await openConsole({staff: await signIn(server)});
  const readinessRow = getButton(page, /Ben Okoro/);

  await test.step('create an event with two courses', async () => {
    await createEventWithForm(page, 'Valley Festival');
    await getButton(page, /^Upload the route/).click();
    await uploadRoute(page, 42_200);
    await expect(getVisibleText(page, '42.2 km')).toBeVisible();

    await getButton(page, /^Add a course/).click();
    await getTextField(page, 'Course name').fill('10K');
    await page.getByRole('checkbox', {name: 'Has its own start time'}).click();
    await getTextField(page, 'Start time').fill('11:30');
    await submitDialog(page, 'Save');
    await getButton(page, 'Edit Main course').click();
    await getTextField(page, 'Course name').fill('Marathon');
    await submitDialog(page, 'Save');
    await uploadRoute(page, 10_000);
    await expect(page.getByRole('group', {name: '10K'})).toContainText(
      /11:30.*10\.0 km/,
    );
  });

  await test.step('import the start list', async () => {
    await openSection(page, 'Start list');
    await getButton(page, 'Import CSV').click();
    await uploadFile(
      getButton(page, 'Choose CSV file'),
      'entries.csv',
      START_LIST_CSV,
    );
    await expect(
      getVisibleText(page, 'Ignored and not stored: Shirt'),
    ).toBeVisible();
    await getButton(page, 'Import').click();
    await expect(getVisibleText(page, '3 participants added')).toBeVisible();
  });

  await test.step('generate and mail the codes', async () => {
    await getButton(page, 'Go on to codes').click();
    await getButton(page, 'Generate codes').click();
    await getButton(page, 'Mail 2 codes').click();
    await submitDialog(page, 'Mail 2 codes');
    await expect(getVisibleText(page, '2 of 2 sent')).toBeVisible();
    await expect(
      getVisibleText(page, 'No address for 1 participant'),
    ).toBeVisible();
    await openSection(page, 'Readiness');
    await expect(readinessRow).toContainText('Not joined');
  });

  const phone = await test.step('join from the mailed link', async () => {
    const mail = await server.mailer.take('ben@example.org');
    const joinPage = await devices.newPage({viewport: SCREENS.phone});
    await joinPage.goto(mail.text.match(/\/join#\w+/)![0]);
    await expectAccessible(joinPage);
    const appLink = await joinPage
      .getByRole('link', {name: 'Open Sweepline'})
      .getAttribute('href');

    const linkedPhone = await openPhone({
      link: appLink!.replace('sweepline://', ''),
      initial: {batterySaver: true},
    });
    await linkedPhone.button('Join').click();
    await linkedPhone.button('This is me').click();
    await linkedPhone.button('Continue').click();
    return linkedPhone;
  });

  await test.step('see the phone become ready', async () => {
    await expect(readinessRow).toContainText(/Battery Saver[^]*Not ready/);
    await phone.set({batterySaver: false});
    await expect(readinessRow).toContainText(/Ready$/);
  });

  await test.step('go live, start tracking and lock the phone', async () => {
    await openSection(page, 'Overview');
    await getButton(page, 'Go live').click();
    await submitDialog(page, 'Go live');
    await phone.restart();
    await phone.button('START TRACKING').click();
    await expect(phone.button('STOP')).toBeVisible();
    await passTime(5 * SECOND_MS);
    await phone.lock();
  });

  await test.step('deliver a message to one course', async () => {
    await getTab(page, /^Alerts/).click();
    await getTab(page, 'Messages').click();
    await page
      .getByRole('radiogroup', {name: 'Send to'})
      .getByRole('radio', {name: '10K'})
      .click();
    await getTextField(page, 'Message').fill(MESSAGE);
    await getButton(page, 'Send message').click();
    await submitDialog(page, 'Send');
    await expect(getVisibleText(page, 'Received by 0 of 2')).toBeVisible();

    await passTime(30 * SECOND_MS);

    expect((await phone.state()).shown).toContainEqual(
      expect.objectContaining({body: MESSAGE}),
    );
    await expect(getVisibleText(page, 'Received by 1 of 2')).toBeVisible();
    await getButton(page, 'Who has not received it?').click();
    await expect(getButton(page, /Cleo Varga/)).toBeVisible();
  });
});
