import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {coordinatesText} from '../../../core/format';
import {besideRoute} from '../../../dev/simulation/runner';
import {startRunner} from '../../support/builders';
import type {Race} from '../../support/builders';
import {ok} from '../../support/testClient';
import {getTextField} from '../support/locators';
import {route} from '../support/testPhone';

export const ZOE = {bib: '020', name: 'Zoë Müller', progressM: 4000};
export const TOM = {bib: '201', name: 'Tom Okafor', progressM: 15_000};

/** Starts a runner through the API and uploads one point at `progressM` along the route. */
export const addTrackedRunner = async (
  race: Race,
  {progressM, ...participant},
) => {
  const client = await startRunner(race, participant);
  let seq = 0;
  const uploadPoint = (offRouteM = 0) =>
    ok(
      client.post('/points', {
        items: [
          {
            ...besideRoute(route, progressM, offRouteM),
            seq: ++seq,
            ts: race.server.clock.iso(),
            accuracyM: 8,
            speedMs: 3,
            battery: 80,
          },
        ],
      }),
    );
  await uploadPoint();
  return {
    id: client.id,
    detailPath: `/console/participants/${client.id}`,
    coordinates: coordinatesText(besideRoute(route, progressM, 0)),
    uploadPoint,
    stopTracking: () => ok(client.patch('/me', {state: 'stopped'})),
    sendSos: () => ok(client.post('/alerts', {clientId: randomUUID()})),
  };
};

export const getRegion = (page: Page, name: string) =>
  page.getByRole('region', {name, exact: true});

export const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

export const getSearchInput = (page: Page) =>
  getTextField(page, 'Search by bib or name');

export const getStateCount = (page: Page, name: string) =>
  page.getByRole('checkbox', {name, exact: true});

export const getAlertCard = (page: Page, name: string | RegExp) =>
  page.getByRole('group', {name});

export const getSosBanner = (scope: Page | Locator) =>
  scope.getByRole('button', {name: /SOS from/});

/** Aborts the open stream and each later request that matches `urlPattern`, until `page.unrouteAll`. */
export const blockRequests = async (page: Page, urlPattern = /./) => {
  await expect(page.getByText('Live', {exact: true})).toBeVisible();
  await page.route(urlPattern, request => request.abort());
  await page.evaluate(() => window.stop());
};

/** Returns a function that reads how many tones the page has started. */
export const spyOnTones = async (page: Page) => {
  const counter = await page.evaluateHandle(() => {
    const state = {toneCount: 0};
    const {start} = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      state.toneCount += 1;
      start.call(this);
    };
    return state;
  });
  return () => counter.evaluate(({toneCount}) => toneCount);
};
