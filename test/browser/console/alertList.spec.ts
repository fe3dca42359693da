import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import {ok} from '../../support/testClient';
import {SCREENS, test} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {addTrackedRunner, getAlertCard, getSosBanner, ZOE} from './helpers';

const OFF_ROUTE_BIBS = ['1', '2', '3', '4', '5', '6'];
const OFF_ROUTE_POINT_COUNT = 3;

let zoe;
let page: Page;

const getOffRouteCard = (bib: string) =>
  getAlertCard(page, new RegExp(`^Off route: ${bib} `));

const scrollToOldestCard = async () => {
  await getOffRouteCard('6').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getOffRouteCard('1')).toBeInViewport({timeout: 500});
  }).toPass();
};

/** Returns a function that reads which buttons were disabled when the card with `cardLabel` reached the top. */
const spyOnTopCard = async (cardLabel: string) => {
  const spy = await page.evaluateHandle(
    label => ({
      result: new Promise(resolve => {
        new MutationObserver(() => {
          const [topCard] = [
            ...document.querySelectorAll('[role="group"][aria-label*=": "]'),
          ].sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          );
          if (topCard.ariaLabel.startsWith(label)) {
            const buttons = topCard.querySelectorAll('[aria-disabled="true"]');
            resolve([...buttons].map(button => button.textContent));
          }
        }).observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    }),
    cardLabel,
  );
  return () => spy.evaluate(({result}) => result);
};

test.beforeEach(async ({race, openConsole, passTime}) => {
  zoe = await addTrackedRunner(race, ZOE);
  const runners = await Promise.all(
    OFF_ROUTE_BIBS.map(bib => addTrackedRunner(race, {bib, progressM: 4000})),
  );
  for (let index = 0; index < OFF_ROUTE_POINT_COUNT; index++) {
    await passTime(15 * SECOND_MS);
    for (const runner of runners) {
      await runner.uploadPoint(200);
    }
  }
  page = await openConsole({
    staff: race.organiser,
    path: '/console/alerts',
    viewport: SCREENS.smallPhone,
  });
  await expect(getButton(getOffRouteCard('6'), 'Resolve')).toBeEnabled();
});

test('the card that replaces a resolved one cannot receive a double click', async () => {
  const getDisabledLabels = await spyOnTopCard('Off route: 5');

  await getButton(getOffRouteCard('6'), 'Resolve').click();

  expect(await getDisabledLabels()).toEqual(['Acknowledge', 'Resolve']);
});

test('a new SOS cannot receive a click aimed at the previous top card', async () => {
  const getDisabledLabels = await spyOnTopCard('SOS: 020');

  await zoe.sendSos();

  expect(await getDisabledLabels()).toEqual(['Acknowledge', 'Resolve']);
});

test('an SOS that arrives while the list is covered is in view on return', async () => {
  await scrollToOldestCard();
  await getOffRouteCard('1').getByText('Off route', {exact: true}).click();
  await zoe.sendSos();
  await expect(getSosBanner(page)).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getAlertCard(page, /^SOS:/)).toBeInViewport();
});

test('another operator’s acknowledgement does not scroll the list', async ({
  race,
}) => {
  const {id} = await zoe.sendSos();
  await expect(getAlertCard(page, /^SOS:/)).toBeVisible();
  await scrollToOldestCard();

  await ok(race.organiser.patch(`/alerts/${id}`, {state: 'acknowledged'}));

  await expect(getVisibleText(page, 'Acknowledged by')).toBeVisible();
  await expect(getOffRouteCard('1')).toBeInViewport();
});
