import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ARTWORK_DIRECTORY } from '../directories.js';

const IMAGE_SIZE_PX = 560;
const BACKGROUND_SHADE_PERCENT = 90;

const LIGHTEST_COLOR = '#FFFFFF';
const DARKEST_COLOR = '#101828';
const BRAND_COLORS = {
  amber: '#C98A12',
  berry: '#C93A6E',
  blue: '#2E77C9',
  cyan: '#1590B0',
  emerald: '#1E9672',
  green: '#2F9A57',
  indigo: '#3D5BC0',
  orange: '#EE7D23',
  pink: '#D2608A',
  red: '#D9403A',
  slate: '#566273',
  teal: '#17A5A0',
  violet: '#7657C4',
};

function parseChannels(color) {
  return Buffer.from(color.slice(1), 'hex');
}

/** Lightens `color` for a positive `percent`, and darkens it for a negative one. */
function shadeColor(color, percent) {
  const targetChannels = parseChannels(
    percent > 0 ? LIGHTEST_COLOR : DARKEST_COLOR,
  );
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(
      channel + ((targetChannels[index] - channel) * Math.abs(percent)) / 100,
    ),
  );

  return `#${channels.toString('hex')}`;
}

function joinPresent(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

function createLabels(productRow) {
  const { name, activeIngredient, dosage, packSize } = productRow;
  const form = productRow.form.toLowerCase();
  const [shortForm] = form.split(' ');
  const nameWords = name.split(' ');

  return {
    ...productRow,
    form,
    shortForm,
    formAndDosage: joinPresent([shortForm, dosage], ' '),
    formAndPackSize: joinPresent([shortForm, packSize], ' · '),
    dosageAndPackSize: joinPresent([dosage, packSize], ' · '),
    ingredientAndDosage: joinPresent([activeIngredient, dosage], ', '),
    // A name of diapers ends with their size.
    nameWithoutSize: nameWords.slice(0, -1).join(' '),
    size: nameWords.at(-1),
  };
}

/** Fills a pack template's `{label}` and `{brand:PERCENT}` placeholders, and adds a tinted background. */
export function createPackSvg(productRow, templateName) {
  const brandColor = BRAND_COLORS[productRow.packColor];
  const labels = createLabels(productRow);

  const pack = readFileSync(
    path.join(ARTWORK_DIRECTORY, `pack-${templateName}.svg`),
    'utf8',
  )
    .replace(/\{brand:(-?\d+)\}/g, (placeholder, percent) =>
      shadeColor(brandColor, Number(percent)),
    )
    .replace(/\{(\w+)\}/g, (placeholder, labelName) => labels[labelName]);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="-10 -10 420 420">
    <rect x="-10" y="-10" width="420" height="420" fill="${shadeColor(brandColor, BACKGROUND_SHADE_PERCENT)}"/>
    ${pack}
  </svg>`;
}
