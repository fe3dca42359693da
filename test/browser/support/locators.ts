import type {FrameLocator, Locator, Page} from '@playwright/test';

type Scope = Page | FrameLocator | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});

export const getTab = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('tab', {name});

export const getTextField = (scope: Scope, label: string) =>
  scope.getByRole('textbox', {name: label, exact: true});

/** Excludes covered screens, which the navigation stack keeps in the DOM. */
export const getVisibleText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({visible: true});

/** The topmost dialog. */
export const getDialog = (page: Page) => page.getByRole('dialog').last();

/** A participant's map label. Its `data-marker` attribute holds the marker state. */
export const getMarker = (scope: Scope, bib: string) =>
  scope
    .locator('.map-pin [data-marker]')
    .filter({hasText: new RegExp(`^${bib}\\b`), visible: true});

/** The latitude and longitude in the open Participant Detail. */
export const getCoordinates = (scope: Scope) =>
  getVisibleText(scope, /^-?\d+\.\d{5}, -?\d+\.\d{5}$/);
