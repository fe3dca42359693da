import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Asserts that axe finds no WCAG 2.2 AA violation outside the `exclude` CSS selector. */
export const expectAccessible = async (
  page: Page,
  {exclude}: {exclude?: string} = {},
) => {
  // Legacy mode opens no extra page. It skips cross-origin frames, and there are none.
  const axe = new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withTags(WCAG_AA_TAGS);
  if (exclude) {
    axe.exclude(exclude);
  }
  const {violations} = await axe.analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(findings).toEqual([]);
};
