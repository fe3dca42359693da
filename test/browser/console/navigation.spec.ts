import {expect} from '@playwright/test';
import {ok} from '../../support/testClient';
import {SCREENS, test} from '../support/fixtures';
import {
  getButton,
  getCoordinates,
  getDialog,
  getMarker,
  getTextField,
} from '../support/locators';
import {
  addTrackedRunner,
  getHeading,
  getRegion,
  getSearchInput,
  getStateCount,
  TOM,
  ZOE,
} from './helpers';

let zoe;
let tom;

test.beforeEach(async ({race}) => {
  zoe = await addTrackedRunner(race, ZOE);
  tom = await addTrackedRunner(race, TOM);
});

test('typing a bib and Enter shows that runner’s position, whatever has focus', async ({
  consolePage: page,
}) => {
  await getMarker(page, TOM.bib).click();
  await getButton(page, 'Close').click();

  await page.keyboard.type('20\n');

  await expect(getHeading(page, ZOE.name)).toBeVisible();
  await expect(getCoordinates(page)).toHaveText(zoe.coordinates);
  await expect(getMarker(page, ZOE.bib)).toBeVisible();
  await expect(getMarker(page, TOM.bib)).toBeHidden();
});

test('digits typed in a note stay in the note', async ({race, openConsole}) => {
  const page = await openConsole({staff: race.organiser, path: zoe.detailPath});

  await getTextField(page, 'Note').pressSequentially('km 12');

  await expect(getTextField(page, 'Note')).toHaveValue('km 12');
  await expect(getSearchInput(page)).toHaveValue('');
});

test('browser back closes Participant Detail', async ({consolePage: page}) => {
  await getMarker(page, ZOE.bib).click();
  await expect(page).toHaveURL(zoe.detailPath);

  await page.goBack();

  await expect(page).toHaveURL('/console/map');
  await expect(getHeading(page, ZOE.name)).toBeHidden();
});

test('a participant link shows the same participant after a reload', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({
    staff: race.organiser,
    path: tom.detailPath,
    viewport: SCREENS.phone,
  });
  await expect(getCoordinates(page)).toHaveText(tom.coordinates);

  await page.reload();

  await expect(getCoordinates(page)).toHaveText(tom.coordinates);
});

test('a state filter does not hide an SOS marker', async ({
  consolePage: page,
}) => {
  await zoe.sendSos();

  await getStateCount(page, 'Stale: 0').click();

  await expect(getMarker(page, ZOE.bib)).toHaveText('020 SOS');
  await expect(getMarker(page, TOM.bib)).toBeHidden();
});

test('the out-of-view button brings an SOS into the viewport', async ({
  race,
  openConsole,
}) => {
  await zoe.sendSos();
  const page = await openConsole({staff: race.organiser, path: tom.detailPath});

  await getButton(page, 'Out of view: 1 SOS').click();

  await expect(getMarker(page, ZOE.bib)).toBeInViewport();
});

test('the text for rescuers is copied to the clipboard', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({staff: race.organiser, path: zoe.detailPath});

  await getButton(page, 'Copy text for rescuers').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      `Zoë Müller, bib 020, Ridge Trail\nPosition: ${zoe.coordinates}`,
    );
});

test('without the Clipboard API, the text for rescuers is shown for selection', async ({
  race,
  openConsole,
}) => {
  const page = await openConsole({staff: race.organiser, path: zoe.detailPath});
  // Browsers omit `navigator.clipboard` on plain HTTP, except on loopback.
  await page.evaluate(() => delete Navigator.prototype.clipboard);

  await getButton(page, 'Copy text for rescuers').click();

  await expect(getHeading(page, 'Could not copy')).toBeVisible();
  await expect(getDialog(page).getByText(zoe.coordinates)).toHaveCSS(
    'user-select',
    'text',
  );
});

test('the course filter does not overlap the map on a small phone', async ({
  race,
  openConsole,
}) => {
  await ok(
    race.organiser.post(`/events/${race.event.id}/courses`, {name: 'Half'}),
  );
  const page = await openConsole({
    staff: race.organiser,
    viewport: SCREENS.smallPhone,
  });

  const filterBox = await page
    .getByRole('radiogroup', {name: 'Course to show'})
    .boundingBox();
  const mapBox = await getRegion(page, 'Map').boundingBox();

  expect(filterBox.y + filterBox.height).toBeLessThanOrEqual(mapBox.y);
});
