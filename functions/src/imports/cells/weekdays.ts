import { range, uniq } from 'es-toolkit';

import { createCellSchema } from './cellSchema';

/** The plural forms, so that "Mon", "Monday" and "Mondays" are all prefixes. */
const WEEKDAY_NAMES = [
  'mondays',
  'tuesdays',
  'wednesdays',
  'thursdays',
  'fridays',
  'saturdays',
  'sundays',
];

/** Returns 1 for Monday to 7 for Sunday, or undefined unless `prefix` starts exactly one name. */
function parseWeekday(prefix: string): number | undefined {
  const [name, ...otherNames] = WEEKDAY_NAMES.filter((candidate) => candidate.startsWith(prefix));
  return name && otherNames.length === 0 ? WEEKDAY_NAMES.indexOf(name) + 1 : undefined;
}

/** Two hyphenated days are a range, which may pass Sunday. Three or more are a list. */
function parseTerm(term: string): (number | undefined)[] {
  const weekdays = term.split('-').map(parseWeekday);
  const [first, last] = weekdays;
  if (weekdays.length !== 2 || !first || !last) return weekdays;

  const dayCount = ((last - first + 7) % 7) + 1;
  return range(dayCount).map((offset) => ((first - 1 + offset) % 7) + 1);
}

function parseWeekdays(text: string): number[] | undefined {
  const weekdays = text
    .toLowerCase()
    .replace(/\b(daily|every ?day|all( week| days)?|7 days( a week)?)\b/g, 'mon-sun')
    .replace(/\bweek ?days?\b/g, 'mon-fri')
    .replace(/\bweekends?\b/g, 'sat-sun')
    .replace(/\bweds\b/g, 'wed')
    .replace(/\b(and|every|only)\b|[,;/&+|.]/g, ' ')
    .replace(/\s*([-–—]|\bto\b)\s*/g, '-')
    .trim()
    .split(/\s+/)
    .flatMap(parseTerm);
  if (!weekdays.every((weekday) => weekday !== undefined)) return undefined;
  return uniq(weekdays).sort((left, right) => left - right);
}

export const weekdaysCellSchema = createCellSchema(
  parseWeekdays,
  'Enter the days, such as Daily, Mon-Fri or Tue, Thu',
);
