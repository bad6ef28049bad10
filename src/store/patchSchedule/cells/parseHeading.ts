import { classifyHeader, type HeaderSubject } from '../mapping/classifyHeader';
import type { ScheduleTarget, TargetLevel } from '../mapping/scheduleFields';
import { isPanelName } from './portNames';

const MAX_HEADING_LENGTH = 300;

const LEVELS_BY_SUBJECT: Partial<Record<HeaderSubject, TargetLevel>> = {
  building: 'building',
  equipmentRoom: 'room',
  room: 'room',
  rack: 'rack',
  panel: 'panel',
  switch: 'switch',
};

function findLevel(caption: string): TargetLevel | undefined {
  const { subject, hasUnknownWord } = classifyHeader(caption);
  return subject && !hasUnknownWord ? LEVELS_BY_SUBJECT[subject] : undefined;
}

function parsePhrase(phrase: string): [TargetLevel, string] | undefined {
  const [, caption, value] = /^([^:：\d]+)[:：]\s*(.+)$/.exec(phrase) ?? [];
  const captionLevel = caption && findLevel(caption);
  if (captionLevel && value) return [captionLevel, value];
  if (/^[A-Z]+[-_]?[A-Z]?[\d-]*$/.test(phrase) && /[-_\d]/.test(phrase) && isPanelName(phrase)) {
    return ['panel', phrase];
  }
  const [, words, code] =
    /^(\D+?) ?#?((?<![A-Za-z])[A-Z]|(?<![A-Za-z])[A-Z]+-[A-Z]|(?<![A-Za-z])[\w.-]*\d[\w.-]*)$/.exec(
      phrase,
    ) ?? [];
  const level = words && findLevel(words);
  // A year or a height is no name.
  if (!level || !code || /^(?:20\d\d|\d+(?:R?U|HE))$/.test(code)) return undefined;
  // `Rack 2` and `Panel B` keep their word; `Rack R2` is R2.
  return [level, /^(-?\d+|[A-Z])$/.test(code) || !/\s/.test(phrase) ? phrase : code];
}

/** Reads the names in a title or section row: `Rack R2 – Panel B`, or `Rack:` beside `R2`. */
export function parseHeading(filledCells: readonly string[]): ScheduleTarget {
  const phrases = filledCells
    .map((cell) =>
      !/\d|\b[A-Z]$/.test(cell) && findLevel(cell)
        ? `${cell.replace(/\s*[:：]$/, '')}:`
        : `${cell}|`,
    )
    .join(' ')
    .slice(0, MAX_HEADING_LENGTH)
    .split(/\s+[-–—/]\s+|[|,;()（）、\n]/);
  const entries = phrases.map((phrase) => parsePhrase(phrase.trim()));
  return Object.fromEntries(entries.filter((entry) => entry !== undefined));
}
