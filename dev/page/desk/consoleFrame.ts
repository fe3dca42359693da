import {createRef} from 'react';

export const consoleFrame = createRef<HTMLIFrameElement>();

export const mapPath = (eventId: string): string =>
  `/console/map?eventId=${eventId}`;

export const isConsoleOnMap = (): boolean =>
  consoleFrame.current?.contentWindow?.location.pathname === '/console/map';

export const loadConsole = (path: string): void =>
  consoleFrame.current?.contentWindow?.location.replace(path);

/** Turns the page as the browser's Forward does, which keeps the live feed open. */
export const showInConsole = (path: string): void => {
  const frame = consoleFrame.current?.contentWindow;
  frame?.history.pushState(null, '', path);
  frame?.dispatchEvent(new PopStateEvent('popstate'));
};
