import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {signInCodeIn} from '../../../dev/mailbox';
import type {TestServer} from '../../support/testServer';
import {getButton, getDialog, getTextField} from './locators';

export const readSignInCode = async (server: TestServer, email: string) =>
  signInCodeIn(await server.mailer.take(email, /sign-in code/))!;

export const signInWithForm = async (
  page: Page,
  server: TestServer,
  email: string,
) => {
  await getTextField(page, 'E-mail address').fill(email);
  await getButton(page, 'Sign in').click();
  const code = await readSignInCode(server, email);
  await getTextField(page, 'Sign-in code').fill(code);
  await getButton(page, 'Sign in').click();
};

/** Clicks `buttonName` in the topmost dialog, and waits until no dialog is open. */
export const submitDialog = async (page: Page, buttonName: string) => {
  await getButton(getDialog(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const uploadFile = async (
  uploadButton: Locator,
  fileName: string,
  content: string,
) => {
  const [fileChooser] = await Promise.all([
    uploadButton.page().waitForEvent('filechooser'),
    uploadButton.click(),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
};
