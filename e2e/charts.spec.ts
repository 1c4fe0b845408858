import type {Locator} from '@playwright/test';
import {expect, test} from './support/test';

const CHART_NAMES = [
  'monthly rhythm',
  'format ring',
  'colour bars',
  'note types',
];

const isCanvasPainted = async (canvas: Locator) => {
  const withCanvas = await canvas.screenshot();
  const withoutCanvas = await canvas.screenshot({style: 'canvas {opacity: 0}'});
  return !withCanvas.equals(withoutCanvas);
};

CHART_NAMES.forEach((name, index) => {
  test(`paints the ${name} on a canvas`, async ({app, page}) => {
    await app.launchApp();
    await app.pressButtons(/^Yearbook/);

    await expect
      .poll(() => isCanvasPainted(page.locator('canvas').nth(index)))
      .toBe(true);
  });
});
