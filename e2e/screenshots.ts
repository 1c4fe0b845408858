import {test} from './support/test';
import {ANIMATION_DURATION_MS, TOURS} from './tours';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const outputDirectory = `build/screenshots/${viewport.width}-${colorScheme}`;

    for (const tour of TOURS) {
      test.describe(outputDirectory, () => {
        test.use({
          viewport,
          colorScheme,
          deviceScaleFactor: 2,
          expectedError: tour.expectedError,
        });

        test(tour.name, ({app, page}) =>
          tour.run(app, async stateName => {
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.screenshot({
              path: `${outputDirectory}/${stateName}.png`,
            });
          }),
        );
      });
    }
  }
}
