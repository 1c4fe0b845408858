// Renders the SVG layers in src/assets/icon to the PNGs of both native projects.
const {readFileSync} = require('node:fs');
const {chromium} = require('@playwright/test');
const {findChromium} = require('./findChromium');

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
// An adaptive layer is 108 units wide. A flattened icon shows the central 66.
const FLATTENED_ICON = {layers: ['background', 'foreground'], zoom: 108 / 66};

const IOS_ICON = {
  ...FLATTENED_ICON,
  path: 'ios/Deckle/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  size: 1024,
};

const listAndroidIcons = (density, scale) => {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  return [
    ...['background', 'foreground', 'monochrome'].map(layer => ({
      layers: [layer],
      path: `${mipmapDirectory}/ic_launcher_${layer}.png`,
      size: 108 * scale,
    })),
    {
      ...FLATTENED_ICON,
      path: `${mipmapDirectory}/ic_launcher.png`,
      size: 48 * scale,
      clipPath: 'circle(48%)',
    },
    {
      layers: ['notification'],
      path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`,
      size: 24 * scale,
    },
  ];
};

const renderIcon = async (
  page,
  {layers, path, size, zoom = 1, clipPath = 'inset(0)'},
) => {
  const imageTags = layers.map(layer => {
    const base64 = readFileSync(`src/assets/icon/${layer}.svg`, 'base64');
    return `<img src="data:image/svg+xml;base64,${base64}" style="position: absolute; width: 100%; scale: ${zoom}">`;
  });
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<div style="position: fixed; inset: 0; clip-path: ${clipPath}">${imageTags.join('')}</div>`,
  );
  await page.screenshot({path, omitBackground: true});
};

const renderAllIcons = async () => {
  const androidIcons = Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(
    ([density, scale]) => listAndroidIcons(density, scale),
  );

  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage();
  for (const icon of [IOS_ICON, ...androidIcons]) {
    await renderIcon(page, icon);
  }
  await browser.close();
};

renderAllIcons();
