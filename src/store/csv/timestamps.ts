import { normalizeName } from '../model/names';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** English month names in lower case, in full and as three letters. */
export const MONTH_NUMBERS_BY_NAME: ReadonlyMap<string, number> = new Map(
  MONTH_NAMES.flatMap((name, index) => [
    [name, index + 1],
    [name.slice(0, 3), index + 1],
  ]),
);

const EXPORTED_TIMESTAMP = /^2\d{3}-\d\d-(0[1-9]|1\d|2[0-8])T\d\d:\d\d:\d\d\.\d{3}Z$/;
const TIME_SUFFIX =
  /(?:t|,? )(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?([ap]m)? ?(?:z|utc|gmt)?(?:([+-])([01]?\d):?([0-5]\d)?)?$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/;
const YEAR_LAST_DATE = /^(\d\d?|[a-z]+)([-/. ]) ?(\d\d?|[a-z]+)[-/., ] ?(\d{4})$/;
const MAX_TIMESTAMP_LENGTH = 64;
const MIN_YEAR = 1900;
/** No offset takes a date of this year to five digits. */
const MAX_YEAR = 9998;

type CalendarDate = readonly [year: number, month: number, day: number];
type TimestampErrorCode = 'invalidTimestamp' | 'ambiguousDate';

function parseDate(text: string): CalendarDate | TimestampErrorCode {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];

  const [, firstText = '', separator, secondText = '', yearText] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!yearText) return 'invalidTimestamp';
  const [year, first, second] = [Number(yearText), Number(firstText), Number(secondText)];
  const firstMonth = MONTH_NUMBERS_BY_NAME.get(firstText);
  const secondMonth = MONTH_NUMBERS_BY_NAME.get(secondText);
  if (firstMonth) return [year, firstMonth, second];
  if (secondMonth) return [year, secondMonth, first];
  // Every locale that separates with points puts the day first.
  if (separator === '.' || first > 12 || first === second) return [year, second, first];
  return first <= 12 && second <= 12 ? 'ambiguousDate' : [year, first, second];
}

/** Returns the milliseconds from midnight UTC for a match of `TIME_SUFFIX`, or NaN. */
function parseTime(match: RegExpExecArray): number {
  const [
    ,
    hourText,
    minute,
    second = 0,
    fraction = '',
    meridiem,
    sign,
    offsetHour = 0,
    offsetMinute = 0,
  ] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return NaN;
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(offsetHour) * 60 + Number(offsetMinute));
  const seconds = (hour * 60 + Number(minute) - offsetMinutes) * 60 + Number(second);
  return seconds * 1000 + Number(fraction.padEnd(3, '0').slice(0, 3));
}

/**
 * Returns the milliseconds since the Unix epoch for any unambiguous date with an optional time,
 * which is UTC unless it has an offset. `Date.parse` is portable only for ISO 8601, and even there
 * accepts 30 February.
 */
export function parseTimestamp(text: string): number | TimestampErrorCode {
  if (EXPORTED_TIMESTAMP.test(text)) return Date.parse(text) || 'invalidTimestamp';
  if (text.length > MAX_TIMESTAMP_LENGTH) return 'invalidTimestamp';

  const normalizedText = normalizeName(text);
  const timeMatch = TIME_SUFFIX.exec(normalizedText);
  const date = parseDate(normalizedText.slice(0, timeMatch?.index));
  if (typeof date === 'string') return date;

  const [year, month, day] = date;
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const timestamp = midnight.getTime() + (timeMatch ? parseTime(timeMatch) : 0);
  const isValidDate = year >= MIN_YEAR && year <= MAX_YEAR && midnight.getUTCMonth() === month - 1;
  return isValidDate && !Number.isNaN(timestamp) ? timestamp : 'invalidTimestamp';
}
