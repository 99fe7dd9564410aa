import { parseArgs } from 'node:util';
import { CommandError } from '../../server/src/platform/command.js';
import { SCENES, STRIP_SCENES } from './sceneLists.js';

const SIZES = ['390x844', '320x568'];
const LANGUAGES = ['ru', 'en'];
const DEFAULT_TEXT_PERCENT = 100;
const LARGE_TEXT_PERCENT = 130;

function selectValues(optionName, value, allowedValues) {
  if (value !== undefined && !allowedValues.includes(value)) {
    throw new CommandError(
      `--${optionName} must be one of ${allowedValues.join(', ')}, received ${value}`,
    );
  }
  return value === undefined ? allowedValues : [value];
}

function selectScenes(filter = '') {
  const substrings = filter.split(',');
  const scenes = SCENES.filter(scene =>
    substrings.some(substring => scene.name.includes(substring)),
  );

  if (scenes.length === 0) {
    const names = SCENES.map(scene => scene.name).join(', ');
    throw new CommandError(`--scene ${filter} matches none of: ${names}`);
  }
  return scenes;
}

export function parseOptions() {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string' },
      size: { type: 'string' },
      language: { type: 'string' },
      'large-text': { type: 'boolean' },
      strip: { type: 'boolean' },
    },
  });

  if (values.strip) {
    return {
      scenes: STRIP_SCENES,
      sizes: [SIZES[0]],
      languages: [LANGUAGES[0]],
      textPercent: DEFAULT_TEXT_PERCENT,
      isStrip: true,
    };
  }
  return {
    scenes: selectScenes(values.scene),
    sizes: selectValues('size', values.size, SIZES),
    languages: selectValues('language', values.language, LANGUAGES),
    textPercent: values['large-text']
      ? LARGE_TEXT_PERCENT
      : DEFAULT_TEXT_PERCENT,
    isStrip: false,
  };
}
