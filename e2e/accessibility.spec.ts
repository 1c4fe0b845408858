import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, test} from './support/test';
import {ANIMATION_DURATION_MS, TOURS} from './tours';

const findSeriousViolations = async (page: Page) => {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
};

for (const colorScheme of ['light', 'dark'] as const) {
  for (const tour of TOURS) {
    test.describe(`${tour.name}, ${colorScheme}`, () => {
      test.use({colorScheme, expectedError: tour.expectedError});

      test('has no serious or critical axe violation', ({app, page}) =>
        tour.run(app, async stateName => {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
        }));
    });
  }
}
