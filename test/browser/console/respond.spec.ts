import {expect} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import {ok} from '../../support/testClient';
import {SCREENS, test} from '../support/fixtures';
import {getButton, getCoordinates, getTab} from '../support/locators';
import {addTrackedRunner, getSosBanner, TOM, ZOE} from './helpers';

let zoe;
let zoeSos;
let page;

test.beforeEach(async ({race, openConsole}) => {
  zoe = await addTrackedRunner(race, ZOE);
  zoeSos = await zoe.sendSos();
  page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.smallPhone,
  });
});

test('Respond opens the runner with the open SOS, not a newer acknowledged one', async ({
  race,
  passTime,
}) => {
  const tom = await addTrackedRunner(race, TOM);
  await passTime(SECOND_MS);
  const {id} = await tom.sendSos();
  await expect(getSosBanner(page)).toContainText(TOM.name);
  await ok(race.organiser.patch(`/alerts/${id}`, {state: 'acknowledged'}));
  await expect(getSosBanner(page)).toContainText(ZOE.name);

  await getSosBanner(page).click();

  await expect(getCoordinates(page)).toHaveText(zoe.coordinates);
});

test('Respond scrolls an open Participant Detail back to Acknowledge', async () => {
  await getSosBanner(page).click();
  await getButton(page, 'Add note').scrollIntoViewIfNeeded();

  await getSosBanner(page).click();

  await expect(getButton(page, 'Acknowledge')).toBeInViewport();
});

test('an SOS can be acknowledged when its participant fails to load', async () => {
  await page.route(`/participants/${zoe.id}`, request => request.abort());
  await getSosBanner(page).click();

  await getButton(page, 'Acknowledge').click();

  await expect(getSosBanner(page)).toBeHidden();
});

test('Respond shows the copy button for rescuers without scrolling', async () => {
  await getSosBanner(page).click();

  await expect(getButton(page, 'Copy text for rescuers')).toBeInViewport({
    ratio: 1,
  });
});

test('Respond moves keyboard focus to Participant Detail', async () => {
  await page.setViewportSize(SCREENS.laptop);
  await getTab(page, 'Events').click();

  await getSosBanner(page).press('Enter');

  await expect(
    page.getByRole('main').filter({hasText: ZOE.name}),
  ).toBeFocused();
});

test('another operator’s acknowledgement disables the buttons that it moves', async ({
  race,
}) => {
  await getSosBanner(page).click();
  await expect(getButton(page, 'Copy text for rescuers')).toBeVisible();
  await expect(getButton(page, 'Mark SOS resolved')).toBeEnabled();
  const spy = await getButton(page, 'Mark SOS resolved').evaluateHandle(
    button => {
      const state = {wasDisabled: false};
      new MutationObserver(() => {
        state.wasDisabled ||= button.ariaDisabled === 'true';
      }).observe(button, {attributes: true});
      return state;
    },
  );

  await ok(
    race.organiser.patch(`/alerts/${zoeSos.id}`, {state: 'acknowledged'}),
  );

  await expect.poll(() => spy.jsonValue()).toEqual({wasDisabled: true});
});
