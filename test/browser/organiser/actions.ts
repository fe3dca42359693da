import type {Page} from '@playwright/test';
import type {TestServer} from '../../support/testServer';
import {submitDialog} from '../support/actions';
import {getButton, getDialog, getTextField} from '../support/locators';

/** Rendered only in the wide layout. */
export const getSidebar = (page: Page) =>
  page.getByRole('navigation', {name: 'This event'});

export const openSection = (page: Page, sectionName: string) =>
  getButton(getSidebar(page), sectionName).click();

/** The date picker reads the system date, so `createEventWithForm` needs the server on it too. */
export const setServerClockToSystemTime = (server: TestServer) =>
  server.clock.set(new Date().toISOString());

/** From an empty account, creates an event on the 15th of next month, 09:00 to 17:00. */
export const createEventWithForm = async (page: Page, eventName: string) => {
  await getButton(page, 'Create an event').click();
  await getTextField(page, 'Event name').fill(eventName);
  await getButton(page, /^Start date/).click();
  await getButton(getDialog(page), 'Next').click();
  await submitDialog(page, '15');
  await getTextField(page, 'Start time').fill('9');
  await getTextField(page, 'End time').fill('1700');
  await getButton(page, 'Create event').click();
};
