import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {LocationPoint} from '../../../core/api/points';
import {MINUTE_MS, SECOND_MS} from '../../../core/clock';
import {coordinatesText} from '../../../core/format';
import {addEntrant, addStaff} from '../../support/builders';
import {runSweep} from '../../support/runSweep';
import {ok} from '../../support/testClient';
import {submitDialog} from '../support/actions';
import {test as base} from '../support/fixtures';
import {
  getButton,
  getCoordinates,
  getMarker,
  getTab,
} from '../support/locators';

const PING_INTERVAL_MS = 15 * SECOND_MS;
const PARTICIPANT = {name: 'Zoë Müller', bib: '007'};
const MARKER_COLORS = {
  orange: 'rgb(255, 140, 0)',
  red: 'rgb(178, 34, 34)',
};

type Operator = {
  userId: string;
  page: Page;
  marker: Locator;
  readTrail(): Promise<LocationPoint[]>;
};

/** `operator` has the Live Map open, and `phone` has uploaded PARTICIPANT's first point. */
const test = base.extend<{operator: Operator}>({
  operator: async ({race, phone, openConsole, passTime}, provide) => {
    const {id, code} = await addEntrant(race, PARTICIPANT);
    const staff = await addStaff(race);
    const page = await openConsole({staff, path: '/?push'});
    await phone.startTracking(code);
    await passTime(5 * SECOND_MS);
    const marker = getMarker(page, PARTICIPANT.bib);
    await expect(marker).toHaveAttribute('data-marker', 'active');
    await provide({
      userId: staff.userId,
      page,
      marker,
      readTrail: async () =>
        (await ok(staff.get(`/participants/${id}/points`))).items,
    });
  },
});

const getIntervalsMs = (trail: LocationPoint[]) =>
  trail
    .slice(1)
    .map(({ts}, index) => Date.parse(ts) - Date.parse(trail[index].ts));

const getAlertCard = (page: Page, alertLabel: string) =>
  page.getByRole('group', {
    name: `${alertLabel}: ${PARTICIPANT.bib} ${PARTICIPANT.name}`,
  });

test('check 5: a phone locked for 5 minutes updates its position every 15 s', async ({
  phone,
  operator,
  passTime,
}) => {
  await operator.marker.click();
  await phone.lock();

  const remainingMs = 5 * MINUTE_MS - 2 * PING_INTERVAL_MS;
  for (const stepMs of [PING_INTERVAL_MS, PING_INTERVAL_MS, remainingMs]) {
    await passTime(stepMs);
    const newestPoint = (await operator.readTrail()).at(-1)!;
    await expect(getCoordinates(operator.page)).toHaveText(
      coordinatesText(newestPoint),
    );
  }

  expect(getIntervalsMs(await operator.readTrail())).toEqual(
    Array(20).fill(PING_INTERVAL_MS),
  );
  await expect(operator.marker).toHaveAttribute('data-marker', 'active');
});

test('check 6: points queued during 3 minutes of airplane mode upload in order without duplicates', async ({
  phone,
  operator,
  passTime,
}) => {
  await phone.set({airplaneMode: true});
  await passTime(3 * MINUTE_MS);
  await expect(phone.page.getByLabel('Points queued: 12')).toBeVisible();
  expect(await operator.readTrail()).toHaveLength(1);

  const uploadedPoints: LocationPoint[] = [];
  phone.page.on('request', request => {
    if (request.url().endsWith('/points')) {
      uploadedPoints.push(...request.postDataJSON().items);
    }
  });
  await phone.set({airplaneMode: false});
  await passTime(2 * PING_INTERVAL_MS);

  await expect(phone.page.getByLabel('Points queued: 0')).toBeVisible();
  const trail = await operator.readTrail();
  expect(getIntervalsMs(trail)).toEqual(Array(14).fill(PING_INTERVAL_MS));
  expect(uploadedPoints.map(({seq}) => seq)).toEqual(
    trail.slice(1).map(({seq}) => seq),
  );
});

test('check 7: three accurate points 120 m off the route raise an alert and turn the marker orange', async ({
  race,
  phone,
  operator,
  passTime,
}) => {
  phone.runner.offRouteM = 120;
  phone.runner.speedMs = 1;
  await passTime(2 * PING_INTERVAL_MS);
  expect(await operator.readTrail()).toHaveLength(3);
  const alertsAfterTwoPoints = await ok(
    race.organiser.get(`/alerts?eventId=${race.event.id}`),
  );
  expect(alertsAfterTwoPoints.items).toEqual([]);

  await passTime(PING_INTERVAL_MS);

  await expect(getAlertCard(operator.page, 'Off route')).toBeVisible();
  await expect(operator.marker).toHaveCSS(
    'background-color',
    MARKER_COLORS.orange,
  );
});

test('check 8: holding SOS sends a push notification and opens an alert with coordinates', async ({
  server,
  phone,
  operator,
}) => {
  const {page} = operator;
  const [lastPoint] = await operator.readTrail();

  await phone.holdSos();

  await getButton(page, /Push notification SOS.*Zoë Müller/).click({
    timeout: 10 * SECOND_MS,
  });
  await expect(page).toHaveURL(/console\/alerts/);
  const alertCard = getAlertCard(page, 'SOS');
  await expect(alertCard).toContainText(coordinatesText(lastPoint));
  await expect(getButton(alertCard, /^Acknowledge/)).toBeVisible();
  await expect
    .poll(() => server.push.sent.map(({staffId}) => staffId))
    .toContain(operator.userId);
});

test('check 9: resolving an SOS sets its state and reverts the marker colour', async ({
  phone,
  operator,
}) => {
  const {page, marker} = operator;
  await phone.holdSos();
  await expect(marker).toHaveCSS('background-color', MARKER_COLORS.red);

  await getButton(getAlertCard(page, 'SOS'), /^Resolve/).click();
  await submitDialog(page, 'Resolve SOS');

  await expect(marker).toHaveAttribute('data-marker', 'active');
  await expect(marker).not.toHaveCSS('background-color', MARKER_COLORS.red);
  await getTab(page, 'Resolved').click();
  await expect(getAlertCard(page, 'SOS')).toContainText(/Resolved.*operator/);
});

test('check 10: three minutes without a point mark the participant as stale', async ({
  server,
  phone,
  operator,
  passTime,
}) => {
  phone.runner.gps = false;

  await passTime(3 * MINUTE_MS);
  await runSweep(server);

  await expect(operator.marker).toHaveAttribute('data-marker', 'stale');
  await getTab(operator.page, 'Stale').click();
  await expect(getAlertCard(operator.page, 'Stale')).toBeVisible();
});
