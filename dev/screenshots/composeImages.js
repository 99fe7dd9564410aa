import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../src/styles/colors.js';

const SHEET_WIDTH = 2050;
const SHEET_HEIGHT = 1250;
const GAP = 16;
const CAPTION_HEIGHT = 28;
const STRIP_GAP = 24;
const STRIP_CORNER_RADIUS = 24;

function createCanvas(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

function createSvg({ width, height }, content) {
  return Buffer.from(
    `<svg width="${width}" height="${height}">${content}</svg>`,
  );
}

/** Writes `sheet-NN.png` files, each a grid of captioned screenshots, beside the screenshots. */
export async function writeContactSheets(scenes, { viewport, directory }) {
  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + CAPTION_HEIGHT;
  const columnCount = Math.floor(SHEET_WIDTH / cellWidth);
  const cellCount = columnCount * Math.floor(SHEET_HEIGHT / cellHeight);

  function createCell({ name }, index) {
    const left = (index % columnCount) * cellWidth + GAP;
    const top = Math.floor(index / columnCount) * cellHeight;
    const caption = createSvg(
      { width: viewport.width, height: CAPTION_HEIGHT },
      `<text y="20" font-family="sans-serif" font-size="16" fill="${colors.textInverse}">${name}</text>`,
    );

    return [
      { input: caption, left, top },
      {
        input: path.join(directory, `${name}.png`),
        left,
        top: top + CAPTION_HEIGHT,
      },
    ];
  }

  for (let index = 0; index * cellCount < scenes.length; index += 1) {
    const sheetScenes = scenes.slice(
      index * cellCount,
      (index + 1) * cellCount,
    );
    const rowCount = Math.ceil(sheetScenes.length / columnCount);
    const fileName = `sheet-${String(index + 1).padStart(2, '0')}.png`;

    await createCanvas(
      columnCount * cellWidth + GAP,
      rowCount * cellHeight + GAP,
      colors.textSecondary,
    )
      .composite(sheetScenes.flatMap(createCell))
      .toFile(path.join(directory, fileName));
  }
}

/** Writes the screenshots side by side, with rounded corners, as a palette PNG. */
export async function writeStrip(scenes, { viewport, directory }, outputPath) {
  const cellWidth = viewport.width + STRIP_GAP;
  const mask = createSvg(
    viewport,
    `<rect width="100%" height="100%" rx="${STRIP_CORNER_RADIUS}"/>`,
  );
  const cells = await Promise.all(
    scenes.map(async ({ name }, index) => ({
      input: await sharp(path.join(directory, `${name}.png`))
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: index * cellWidth + STRIP_GAP,
      top: STRIP_GAP,
    })),
  );

  await createCanvas(
    scenes.length * cellWidth + STRIP_GAP,
    viewport.height + 2 * STRIP_GAP,
    colors.accentTintStrong,
  )
    .composite(cells)
    .png({ palette: true, effort: 10 })
    .toFile(outputPath);
}
