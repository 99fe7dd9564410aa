import path from 'node:path';
import opentype from 'opentype.js';

const FONT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../assets/fonts',
);
const FONTS_BY_WEIGHT = {
  400: opentype.loadSync(path.join(FONT_DIRECTORY, 'Lato-Regular.ttf')),
  700: opentype.loadSync(path.join(FONT_DIRECTORY, 'Lato-Bold.ttf')),
  900: opentype.loadSync(path.join(FONT_DIRECTORY, 'Lato-Black.ttf')),
};

const ANCHOR_OFFSET_RATIOS = { start: 0, middle: 0.5, end: 1 };
const WRAPPED_FONT_SIZE = 11;

function parseAttributes(source) {
  const matches = [...source.matchAll(/([\w-]+)="([^"]*)"/g)];

  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

function fitFontSize(lines, { font, fontSize, maxWidth }) {
  return Math.min(
    fontSize,
    ...lines.map(line => maxWidth / font.getAdvanceWidth(line, 1)),
  );
}

function splitAtCentralSpace(text) {
  const getCenterDistance = index => Math.abs(index - text.length / 2);
  const [spaceIndex] = [...text.matchAll(/ /g)]
    .map(match => match.index)
    .sort(
      (first, second) => getCenterDistance(first) - getCenterDistance(second),
    );

  return [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function layOutText(text, attributes, font) {
  const maxWidth = Number(attributes['data-max-width'] ?? Infinity);
  const singleLineLayout = {
    lines: [text],
    fontSize: fitFontSize([text], {
      font,
      fontSize: Number(attributes['font-size']),
      maxWidth,
    }),
    lastBaselineY: Number(attributes.y),
  };
  if (!attributes['data-wrapped-y'] || !text.includes(' ')) {
    return singleLineLayout;
  }

  const lines = splitAtCentralSpace(text);
  const fontSize = fitFontSize(lines, {
    font,
    fontSize: WRAPPED_FONT_SIZE,
    maxWidth,
  });

  return fontSize > singleLineLayout.fontSize
    ? { lines, fontSize, lastBaselineY: Number(attributes['data-wrapped-y']) }
    : singleLineLayout;
}

function createTextPath(text, attributes) {
  const font = FONTS_BY_WEIGHT[attributes['font-weight']];
  const anchorOffsetRatio = ANCHOR_OFFSET_RATIOS[attributes['text-anchor']];
  const { lines, fontSize, lastBaselineY } = layOutText(text, attributes, font);

  const outlines = lines.map((line, index) => {
    const x =
      Number(attributes.x) -
      font.getAdvanceWidth(line, fontSize) * anchorOffsetRatio;
    const y = lastBaselineY - (lines.length - 1 - index) * fontSize;

    return font.getPath(line, x, y, fontSize).toPathData();
  });
  return `<path d="${outlines.join('')}" fill="${attributes.fill}"/>`;
}

/**
 * Replaces each `<text>` with Lato outlines, because sharp draws SVG text only in installed fonts.
 * Text shrinks to `data-max-width`. With `data-wrapped-y`, the baseline of a second line, it may wrap.
 */
export function convertTextToPaths(svg) {
  return svg.replace(
    /<text ([^>]*)>([^<]*)<\/text>/g,
    (element, attributes, text) =>
      createTextPath(text.trim(), parseAttributes(attributes)),
  );
}
