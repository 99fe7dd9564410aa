import {
  MINUTES_PER_DAY,
  WEEKDAYS,
  hasOverlappingRanges,
} from './openingHours.js';
import {
  OpeningHoursError,
  tokenizeOpeningHours,
} from './openingHoursTokens.js';

const MAX_TEXT_LENGTH = 1000;
const MAX_USUAL_DAYS_OFF = 2;

// A rule is `{weekdays, ranges}`. Null `weekdays` are the days that no other rule names.

function excludeWeekdays(weekdays, excludedWeekdays) {
  return weekdays.filter(weekday => !excludedWeekdays.includes(weekday));
}

/** Removes a leading «кроме воскресенья» from `tokens` and returns its weekdays. */
function consumeExcludedWeekdays(tokens) {
  if (tokens[0]?.type !== 'except' || tokens[1]?.type !== 'days') {
    return [];
  }

  const [, daysToken] = tokens.splice(0, 2);

  return daysToken.weekdays;
}

/** Removes a rule such as «пн-пт 8-20» from `tokens`. */
function consumeDaysFirstRule(tokens) {
  const daysToken = tokens.shift();
  const weekdays = excludeWeekdays(
    daysToken.weekdays,
    consumeExcludedWeekdays(tokens),
  );
  if (!tokens[0]?.ranges) {
    throw new OpeningHoursError(`no hours follow "${daysToken.text}"`);
  }

  return { weekdays, ranges: tokens.shift().ranges };
}

/** Removes a rule such as «8-20 пн-пт», «выходной: вс» or «8-22» from `tokens`. */
function consumeHoursFirstRule(tokens) {
  const { type, ranges, text } = tokens.shift();
  const [daysToken, nextToken] = tokens;

  // In «9-21, вс выходной» the days bind tighter to what follows them.
  const hasDays =
    daysToken?.type === 'days' &&
    (!nextToken?.ranges || daysToken.separatorLevel < nextToken.separatorLevel);
  if (!ranges || (type === 'closed' && !hasDays)) {
    throw new OpeningHoursError(`"${text}" applies to no days`);
  }

  return { weekdays: hasDays ? tokens.shift().weekdays : null, ranges };
}

function consumeRule(tokens) {
  const { type, separatorLevel } = tokens[0];
  const { weekdays, ranges } =
    type === 'days'
      ? consumeDaysFirstRule(tokens)
      : consumeHoursFirstRule(tokens);
  const excludedWeekdays = consumeExcludedWeekdays(tokens);

  if (hasOverlappingRanges(ranges)) {
    throw new OpeningHoursError('time ranges of one day overlap');
  }

  return {
    weekdays:
      excludedWeekdays.length > 0
        ? excludeWeekdays(weekdays ?? WEEKDAYS, excludedWeekdays)
        : weekdays,
    ranges,
    separatorLevel,
    breakTokens: [],
  };
}

function isOpenRule(rule) {
  return rule.ranges.length > 0;
}

// A break within a rule's clause («пн-пт 9-20; сб 10-18, обед 13-14») is that
// rule's alone. One in a clause of its own covers the rules since the last break.
function listBreakRules(rules, breakToken, remainingTokens) {
  const openRules = rules.filter(isOpenRule);
  const lastRule = openRules.at(-1);
  if (!lastRule) {
    throw new OpeningHoursError(`no hours precede "${breakToken.text}"`);
  }
  if (
    lastRule.breakTokens.length > 0 ||
    breakToken.separatorLevel < lastRule.separatorLevel
  ) {
    return [lastRule];
  }

  const breakRules = openRules.slice(
    openRules.findLastIndex(rule => rule.breakTokens.length > 0) + 1,
  );
  const isLastClause =
    breakToken.separatorLevel > 0 &&
    remainingTokens.every(token => token.type !== 'hours');
  if (breakRules.length > 1 && !isLastClause) {
    throw new OpeningHoursError(`ambiguous days for "${breakToken.text}"`);
  }

  return breakRules;
}

function parseRules(tokens) {
  const remainingTokens = tokens.filter(token => token.type !== 'note');
  const rules = [];

  while (remainingTokens.length > 0) {
    if (remainingTokens[0].type === 'break') {
      const breakToken = remainingTokens.shift();
      listBreakRules(rules, breakToken, remainingTokens).forEach(rule =>
        rule.breakTokens.push(breakToken),
      );
    } else {
      rules.push(consumeRule(remainingTokens));
    }
  }

  return rules;
}

function resolveWeekdays(rules) {
  const namedWeekdays = rules.flatMap(rule => rule.weekdays ?? []);
  const repeatedWeekday = namedWeekdays.find(
    (weekday, index) => namedWeekdays.indexOf(weekday) !== index,
  );
  if (repeatedWeekday) {
    throw new OpeningHoursError(
      `conflicting hours for weekday ${repeatedWeekday}`,
    );
  }

  const openRules = rules.filter(isOpenRule);
  const hasImplicitDays = openRules.some(rule => !rule.weekdays);
  if (
    hasImplicitDays &&
    (openRules.length > 1 || namedWeekdays.length > MAX_USUAL_DAYS_OFF)
  ) {
    throw new OpeningHoursError('ambiguous days for a time range');
  }

  return openRules.map(rule => ({
    ...rule,
    weekdays: rule.weekdays ?? excludeWeekdays(WEEKDAYS, namedWeekdays),
  }));
}

function subtractBreak(ranges, breakToken) {
  const splitRanges = ranges.flatMap(({ start, end }) => {
    const offset = breakToken.range.start < start ? MINUTES_PER_DAY : 0;
    const breakStart = breakToken.range.start + offset;
    const breakEnd = breakToken.range.end + offset;

    return breakEnd <= end
      ? [
          { start, end: breakStart },
          { start: breakEnd, end },
        ]
      : [{ start, end }];
  });
  if (splitRanges.length === ranges.length) {
    throw new OpeningHoursError(
      `"${breakToken.text}" is outside the opening hours`,
    );
  }

  return splitRanges.filter(({ start, end }) => start < end);
}

function formatTimeOfDay(minutes) {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function createInterval(weekday, { start, end }) {
  const nextWeekday = (weekday % WEEKDAYS.length) + 1;

  return {
    // After a break past midnight, the pharmacy reopens on the next day.
    weekday: start < MINUTES_PER_DAY ? weekday : nextWeekday,
    open: formatTimeOfDay(start),
    close: formatTimeOfDay(end),
  };
}

function listIntervals({ weekdays, ranges, breakTokens }) {
  const openRanges = breakTokens.reduce(subtractBreak, ranges);

  return weekdays.flatMap(weekday =>
    openRanges.map(range => createInterval(weekday, range)),
  );
}

function assertNotesHold(tokens, hours) {
  const openDayCount = new Set(hours.map(({ weekday }) => weekday)).size;

  for (const { excludesDaysOff, excludesBreaks, text } of tokens) {
    if (
      (excludesDaysOff && openDayCount < WEEKDAYS.length) ||
      (excludesBreaks && hours.length > openDayCount)
    ) {
      throw new OpeningHoursError(`the hours contradict "${text}"`);
    }
  }
}

function isOpenAllWeek(hours) {
  const [{ open: startTime }] = hours;

  return (
    hours.length === WEEKDAYS.length &&
    hours.every(({ open, close }) => open === startTime && close === startTime)
  );
}

function parseWeeklyHours(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new OpeningHoursError(
      `text has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}`,
    );
  }

  const tokens = tokenizeOpeningHours(text);
  const hours = resolveWeekdays(parseRules(tokens))
    .flatMap(listIntervals)
    .sort(
      (left, right) =>
        left.weekday - right.weekday || left.open.localeCompare(right.open),
    );
  if (hours.length === 0) {
    throw new OpeningHoursError('text states no opening hours');
  }

  assertNotesHold(tokens, hours);

  return hours;
}

/**
 * Reads Russian opening hours as `{hours, is24h}`; a day that `text` omits is
 * closed. Returns `{error}` if any part is unrecognized, ambiguous or contradictory.
 */
export function parseOpeningHours(text) {
  try {
    const hours = parseWeeklyHours(text);

    return isOpenAllWeek(hours)
      ? { hours: [], is24h: true }
      : { hours, is24h: false };
  } catch (error) {
    if (error instanceof OpeningHoursError) {
      return { error: error.message };
    }
    throw error;
  }
}
