import {expect} from '@playwright/test';
import {MINUTE_MS} from '../../../core/clock';
import {addEntrant} from '../../support/builders';
import {runSweep} from '../../support/runSweep';
import {ok} from '../../support/testClient';
import {submitDialog} from '../support/actions';
import {test} from '../support/fixtures';
import {getButton, getTab} from '../support/locators';
import {addTrackedRunner, getAlertCard, getRegion, TOM, ZOE} from './helpers';

let zoe;

test.beforeEach(async ({race}) => {
  zoe = await addTrackedRunner(race, ZOE);
  await addTrackedRunner(race, TOM);
  await addEntrant(race, {bib: '300', name: 'Ana Costa'});
});

test('a roll call count opens its list', async ({consolePage: page}) => {
  await getTab(page, 'Participants').click();

  await getButton(getRegion(page, 'Roll call'), /Not started/).click();

  await expect(
    getButton(getRegion(page, 'Participants'), /^\d{3} /),
  ).toHaveText([/Ana Costa/]);
});

test('marking a runner withdrawn removes them from the still-out count', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({staff: race.organiser, path: zoe.detailPath});
  await expect(getButton(page, '2 still out')).toBeVisible();

  await page.getByRole('radio', {name: 'Withdrawn'}).click();
  await submitDialog(page, 'They are safe');

  await expect(getButton(page, '1 still out')).toBeVisible();
});

test('undoing a staff-set status restores the still-out count', async ({
  race,
  openConsole,
}) => {
  await ok(
    race.organiser.patch(`/participants/${zoe.id}`, {raceStatus: 'withdrawn'}),
  );
  const page = await openConsole({staff: race.organiser, path: zoe.detailPath});
  await expect(getButton(page, '1 still out')).toBeVisible();

  await getButton(page, 'Undo: let tracking decide').click();

  await expect(getButton(page, '2 still out')).toBeVisible();
});

test('a checkpoint lists the runners still to come', async ({
  consolePage: page,
}) => {
  await getTab(page, 'Participants').click();

  await getButton(page, 'Bride Stones, To come: 1').click();

  await expect(getButton(getRegion(page, 'Checkpoints'), /^\d{3} /)).toHaveText(
    [/Zoë Müller/],
  );
});

test('runners who go stale in one stretch are listed as one expandable group', async ({
  server,
  race,
  consolePage: page,
  passTime,
}) => {
  await addTrackedRunner(race, {bib: '021', progressM: ZOE.progressM + 50});
  await addTrackedRunner(race, {bib: '022', progressM: ZOE.progressM + 100});
  await passTime(3 * MINUTE_MS);
  await runSweep(server);

  await getTab(page, 'Stale 4').click();
  await expect(getAlertCard(page, /^Stale:/)).toHaveText([/Tom Okafor/]);

  await getButton(page, /^3 silent in one stretch/).click();
  await expect(getAlertCard(page, /^Stale:/)).toHaveCount(4);
});
