// Renders the launcher, notification and launch-screen images from logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Calendula/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_SIZE_DP = 120;
const LOGO_VIEW_BOX_SIZE = 100;

const logoSvg = await readFile(
  path.join(import.meta.dirname, 'logo.svg'),
  'utf8',
);
const logo = logoSvg.replace(/<\/?svg[^>]*>/g, '');

// Android uses only the alpha channel of these icons, so the disc around the cross is cut out.
const silhouetteMask = logo
  .replace(/fill="[^"]*"/g, 'fill="white"')
  .replace(/(<circle[^>]*)white/, '$1black');
const silhouette = `<mask id="logo">${silhouetteMask}</mask><circle r="50" fill="white" mask="url(#logo)"/>`;

// An adaptive icon is 108 dp wide, and launchers may clip all but the central 66 dp.
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    content: `<circle r="60" fill="white"/>${logo}`,
    sizeDp: 48,
    logoRatio: 0.78,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    content: logo,
    sizeDp: 108,
    logoRatio: 0.54,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    content: silhouette,
    sizeDp: 108,
    logoRatio: 0.48,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    content: silhouette,
    sizeDp: 24,
    logoRatio: 0.96,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    content: logo,
    sizeDp: LAUNCH_LOGO_SIZE_DP,
    logoRatio: 1,
  },
];

function renderImage({ content, sizePixels, logoRatio }) {
  const size = LOGO_VIEW_BOX_SIZE / logoRatio;
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');

  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

async function writeImage(relativePath, image) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);

  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, sizeDp, ...options } of ANDROID_IMAGES) {
    await writeImage(
      `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      renderImage({ ...options, sizePixels: sizeDp * scale }),
    );
  }
}

for (const scale of IOS_SCALES) {
  await writeImage(
    `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderImage({
      content: logo,
      sizePixels: LAUNCH_LOGO_SIZE_DP * scale,
      logoRatio: 1,
    }),
  );
}

// The App Store rejects an icon that has an alpha channel.
await writeImage(
  `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  renderImage({ content: logo, sizePixels: 1024, logoRatio: 0.78 }).flatten({
    background: 'white',
  }),
);
