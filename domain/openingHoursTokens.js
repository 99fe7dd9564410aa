import { MINUTES_PER_DAY, WEEKDAYS } from './openingHours.js';

export class OpeningHoursError extends Error {}

// In ISO order, Monday first.
const WEEKDAY_PATTERNS = [
  'понедельник(?:ам|а)?|пон|пнд|пн',
  'вторник(?:ам|а)?|втор|втр|вт',
  'сред(?:ам|а|у|ы)?|срд|ср',
  'четверг(?:ам|а)?|четв|чтв|чт',
  'пятниц(?:ам|а|у|ы)|пятн|пят|птн|пт',
  'суббот(?:ам|а|у|ы)|субб|суб|сбт|сб',
  'воскресень(?:ям|е|я)|воскр|воск|вос|вск|вс',
];

const WORD_END = '(?![а-я])';
const WEEKDAY = `(?:${WEEKDAY_PATTERNS.join('|')})${WORD_END}`;
const HOUR_UNIT = `(?: ?(?:часов|часа|час|ч)${WORD_END})`;
const TIME = `\\d{1,2}(?:[.:-]\\d{2})?${HOUR_UNIT}?`;
const TIME_RANGE = `(?:с ?)?(${TIME}\\.? ?(?:-|до|по) ?${TIME})(?!\\d)`;
const BREAK = '(?:(?:обеденный|технический) )?(?:перерыв(?: на обед)?|обед)';
const BREAKS = '(?:перерыва на обед|перерывов|перерыва|обеда)';
const CLOSED = '(?:закрыт[оа]?|не работает|выходной(?: день)?)';

// The first match wins.
const TOKEN_RULES = [
  [
    `без (?:${BREAKS} и (?:без )?выходных|выходных и (?:без )?${BREAKS})`,
    () => ({ type: 'note', excludesDaysOff: true, excludesBreaks: true }),
  ],
  ['без выходных(?: дней)?', () => ({ type: 'note', excludesDaysOff: true })],
  [`без ${BREAKS}`, () => ({ type: 'note', excludesBreaks: true })],
  ['(?:режим|часы|график|время) работы', () => ({ type: 'note' })],
  [
    `(?:${BREAK}|с перерывом(?: на обед)?)[ :-]*${TIME_RANGE}`,
    text => ({ type: 'break', range: parseTimeRange(text) }),
  ],
  [TIME_RANGE, text => ({ type: 'hours', ranges: [parseTimeRange(text)] })],
  [
    `круглосуточн(?:о|ая|ый)|24 ?/ ?7|24${HOUR_UNIT}(?: в сутки)?`,
    () => ({ type: 'hours', ranges: [{ start: 0, end: MINUTES_PER_DAY }] }),
  ],
  // Three or more hyphenated days («пн-ср-пт») are a list, not a range.
  [
    `(${WEEKDAY}(?:\\.? ?- ?${WEEKDAY}){2,})`,
    text => createDaysToken(text.match(/[а-я]+/g).map(parseWeekday)),
  ],
  [
    `(?:со? )?(${WEEKDAY})\\.? ?(?:-|по) ?(${WEEKDAY})`,
    (first, last) => createDaysToken(listWeekdayRange(first, last)),
  ],
  [`(?:во? |по )?(${WEEKDAY})`, name => createDaysToken([parseWeekday(name)])],
  ['ежедневно|каждый день|все дни', () => createDaysToken(WEEKDAYS)],
  [
    '(?:в |по )?(?:(?:будние|рабочие) дни|(?:будним|рабочим) дням|будни|будням)',
    () => createDaysToken([1, 2, 3, 4, 5]),
  ],
  // «Выходные» is the weekend when hours follow it, and "closed" otherwise.
  [
    `в выходные(?: дни)?|по выходным(?: дням)?|выходные(?: дни)?(?=[ :-]*(?:с ?)?(?:\\d|круглосуточно|${CLOSED}))`,
    () => createDaysToken([6, 7]),
  ],
  [`${CLOSED}|выходные(?: дни)?|вых`, () => ({ type: 'closed', ranges: [] })],
  ['кроме', () => ({ type: 'except' })],
].map(([source, createToken]) => ({
  pattern: new RegExp(`^(?:${source})${WORD_END}`),
  createToken,
}));

const SEPARATOR_PATTERN = /^(?:[ \n;|.,:()/-]|и(?![а-я]))*/;

// From the tightest binding to the loosest.
const SEPARATOR_LEVEL_PATTERNS = [/^/, /,/, /[\n;|.]/];

function createDaysToken(weekdays) {
  return { type: 'days', weekdays };
}

function parseWeekday(name) {
  return WEEKDAYS.find(weekday =>
    new RegExp(`^(?:${WEEKDAY_PATTERNS[weekday - 1]})$`).test(name),
  );
}

function listWeekdayRange(firstName, lastName) {
  const twoWeeks = [...WEEKDAYS, ...WEEKDAYS];
  const firstIndex = twoWeeks.indexOf(parseWeekday(firstName));
  const lastIndex = twoWeeks.indexOf(parseWeekday(lastName), firstIndex);

  return twoWeeks.slice(firstIndex, lastIndex + 1);
}

function parseTime(text) {
  const match = /^(\d{1,2})(?:[.:-]([0-5]\d))?\.?$/.exec(text);

  return match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : NaN;
}

// A hyphen separates both the two times and a time's minutes («8-30-19-30»), so
// every hyphen is tried, and exactly one must give two valid times.
function parseTimeRange(text) {
  const parts = text
    .replace(/до|по/, '-')
    .replace(/[а-я ]/g, '')
    .split('-');
  const candidates = parts
    .map((_, index) => ({
      start: parseTime(parts.slice(0, index).join('-')),
      end: parseTime(parts.slice(index).join('-')),
      hasBareEndHour: /^([1-9]|1[0-2])$/.test(parts.slice(index).join('-')),
    }))
    .filter(
      ({ start, end }) => start < MINUTES_PER_DAY && end <= MINUTES_PER_DAY,
    );
  if (candidates.length === 0) {
    throw new OpeningHoursError(`invalid time range "${text}"`);
  }

  const [{ start, end, hasBareEndHour }] = candidates;
  // «С 9 до 6» may end at 18:00 as well as at 06:00.
  const mayUse12HourClock =
    end <= start && start < end + 12 * 60 && hasBareEndHour;
  if (candidates.length > 1 || mayUse12HourClock) {
    throw new OpeningHoursError(`ambiguous time range "${text}"`);
  }

  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

function normalizeText(text) {
  return text
    .toLowerCase()
    .replaceAll('c', 'с') // Latin to Cyrillic: they share a key and a shape.
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\n]+/g, ' ');
}

function readToken(text) {
  for (const { pattern, createToken } of TOKEN_RULES) {
    const match = pattern.exec(text);
    if (match) {
      return { ...createToken(...match.slice(1)), text: match[0] };
    }
  }

  throw new OpeningHoursError(`unrecognized text "${text}"`);
}

function appendToken(tokens, token) {
  const previous = tokens.at(-1);

  if (token.type === 'days' && previous?.type === 'days') {
    previous.weekdays = [...previous.weekdays, ...token.weekdays];
  } else if (token.type === 'hours' && previous?.type === 'hours') {
    previous.ranges = [...previous.ranges, ...token.ranges];
  } else {
    tokens.push(token);
  }
}

/**
 * Splits all of `text` into `days`, `hours`, `closed`, `break`, `except` and
 * `note` tokens, or throws OpeningHoursError. A list of days or of time ranges
 * is one token. `separatorLevel` ranks the punctuation before a token.
 */
export function tokenizeOpeningHours(text) {
  const tokens = [];
  let remainder = normalizeText(text);
  let [separator] = SEPARATOR_PATTERN.exec(remainder);

  while (separator.length < remainder.length) {
    const token = readToken(remainder.slice(separator.length));
    // A period right after a day ends an abbreviation, not a clause.
    const punctuation =
      tokens.at(-1)?.type === 'days' ? separator.replace(/^\./, '') : separator;
    const separatorLevel = SEPARATOR_LEVEL_PATTERNS.findLastIndex(pattern =>
      pattern.test(punctuation),
    );
    appendToken(tokens, { ...token, separatorLevel });

    remainder = remainder.slice(separator.length + token.text.length);
    [separator] = SEPARATOR_PATTERN.exec(remainder);
  }

  return tokens;
}
