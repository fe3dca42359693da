import {expect} from '@playwright/test';
import {MailRefused} from '../../../server/mail/mailer';
import {addEntrant} from '../../support/builders';
import {expectAccessible} from '../support/accessibility';
import {submitDialog} from '../support/actions';
import {getButton, getTextField, getVisibleText} from '../support/locators';
import {test} from './fixtures';

test('a rejected code mail is sent after its address is corrected', async ({
  server,
  race,
  openEventPage,
}) => {
  const {code} = await addEntrant(race, {
    name: 'Jo Müller',
    email: 'invalid@example.org',
  });
  server.mailer.failWith = ({to}) =>
    to === 'invalid@example.org'
      ? new MailRefused('No such mailbox')
      : undefined;
  const page = await openEventPage('/codes');
  await getButton(page, 'Mail 1 code').click();
  await submitDialog(page, 'Mail 1 code');

  await getButton(page, /Jo Müller.*No such mailbox/).click();
  await getTextField(page, 'E-mail address (optional)').fill('jo@example.org');
  await submitDialog(page, 'Save');
  await getButton(page, 'Mail 1 code').click();
  await submitDialog(page, 'Mail 1 code');

  await expect(getVisibleText(page, '1 of 1 sent')).toBeVisible();
  expect((await server.mailer.take('jo@example.org')).text).toContain(code);
});

test('"Print cards" opens a page with the bib, name, code and QR code', async ({
  race,
  openEventPage,
}) => {
  const {code} = await addEntrant(race, {bib: '20', name: 'Jo Müller'});
  const page = await openEventPage('/codes');

  const [cardsPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Print cards').click(),
  ]);

  await expect(cardsPage.getByRole('article')).toContainText(
    `20Jo Müller${code}`,
  );
  await expect(cardsPage.getByAltText('QR code for bib 20')).toBeVisible();
  await expectAccessible(cardsPage);
});
