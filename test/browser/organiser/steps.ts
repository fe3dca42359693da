import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', {name, exact: true});

/** The stack keeps covered screens in the page. */
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({visible: true});

export const dialog = (page: Page) => page.getByRole('dialog').last();

/** Presses the button that ends a dialog, and waits until it has. */
export const finishWith = async (page: Page, name: string) => {
  await button(dialog(page), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** Through the sidebar, which a laptop shows. */
export const openSection = (page: Page, name: string) =>
  button(page.getByRole('navigation', {name: 'This event'}), name).click();

export const chooseFile = async (
  opener: Locator,
  name: string,
  content: string,
) => {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(content)});
};

/** Fills the open form with an event on the 15th of next month, from 09:00 to 17:00. */
export const fillEvent = async (page: Page, name: string) => {
  await field(page, 'Event name').fill(name);
  await button(page, /^Start date/).click();
  await button(dialog(page), 'Next').click();
  await finishWith(page, '15');
  await field(page, 'Start time').fill('9');
  await field(page, 'End time').fill('1700');
};
