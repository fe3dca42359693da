import {expect} from '@playwright/test';
import {ok} from '../../support/testClient';
import {test} from '../support/fixtures';
import {getRegion, getSearchInput} from './helpers';

/** The list must extend its row limit twice to show this many. */
const PARTICIPANT_COUNT = 2100;
const LAST_NAME = `Runner ${PARTICIPANT_COUNT}`;

test.beforeEach(async ({race}) => {
  const rows = Array.from(
    {length: PARTICIPANT_COUNT},
    (_, index) => `${index + 1},Runner ${index + 1}`,
  );
  await ok(
    race.organiser.post(
      `/events/${race.event.id}/participants/import`,
      Buffer.from(['bib,name', ...rows].join('\n')),
    ),
  );
});

test('scrolling reaches the last participant of a long list', async ({
  consolePage: page,
}) => {
  const list = getRegion(page, 'Participants');
  await list.getByText('Runner 1', {exact: true}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(list.getByText(LAST_NAME)).toBeInViewport({timeout: 500});
  }).toPass();
});

test('a search finds the last participant of a long list', async ({
  consolePage: page,
}) => {
  await getSearchInput(page).fill(String(PARTICIPANT_COUNT));

  await expect(
    getRegion(page, 'Participants').getByText(LAST_NAME),
  ).toBeInViewport();
});

test('a readiness filter scrolls its list to the top', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    path: `/console/events/${race.event.id}/readiness`,
  });
  const firstRow = page.getByText('Runner 1', {exact: true});
  await firstRow.hover();
  await page.mouse.wheel(0, 10_000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('button', {name: /Not joined.*2,100/}).click();

  await expect(firstRow).toBeInViewport();
});
