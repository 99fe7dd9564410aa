import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { writeMediaFile } from '../../../server/src/platform/media.js';
import { calculateSha256 } from '../../../server/src/platform/secrets.js';
import { ARTWORK_DIRECTORY, IMAGE_CACHE_DIRECTORY } from '../directories.js';
import { convertTextToPaths } from './convertTextToPaths.js';
import { createPackSvg } from './createPackSvg.js';

function renderPng(svg) {
  return sharp(Buffer.from(convertTextToPaths(svg)))
    .removeAlpha()
    .png({ compressionLevel: 2 })
    .toBuffer();
}

async function renderCachedPng(svg) {
  const fileName = `${calculateSha256(svg).toString('hex')}.png`;
  const filePath = path.join(IMAGE_CACHE_DIRECTORY, fileName);

  if (!existsSync(filePath)) {
    await writeMediaFile(filePath, await renderPng(svg));
  }
  return fileName;
}

/** Returns the names of a product's PNG files in IMAGE_CACHE_DIRECTORY. */
export function renderPackImages(productRow) {
  return Promise.all(
    productRow.packTemplates
      .split(' ')
      .map(templateName =>
        renderCachedPng(createPackSvg(productRow, templateName)),
      ),
  );
}

/** Returns the PNG bytes of `artwork/banner-<bannerName>.svg`. */
export async function renderBanner(bannerName) {
  return renderPng(
    await readFile(
      path.join(ARTWORK_DIRECTORY, `banner-${bannerName}.svg`),
      'utf8',
    ),
  );
}
