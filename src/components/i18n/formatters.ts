import type { TFunction } from 'i18next';
import { findPresetColour } from '../../store/model/cableColours';
import type { RecordCounts } from '../../store/model/changeSet';
import type { ChangeDescription } from '../../store/model/history';
import {
  formatPortName,
  PATH_SEPARATOR,
  type PortPath,
  type RackPath,
} from '../../store/model/paths';
import { getLastRU, type RuPlacement, TABLE_NAMES } from '../../store/model/records';
import { type LengthUnit, METRES_PER_UNIT } from '../../store/model/settings';
import type { ValidationError } from '../../store/model/validationErrors';
import type { PortUsage } from '../../store/queries/portUsage';

/** Joins the non-empty `details`, as in `RU 22 · 24 ports`. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Hermes has no Intl.ListFormat. */
export function formatList(t: TFunction, items: readonly (string | number)[]): string {
  return items.join(t('common.listSeparator'));
}

export function formatRackPath({ building, room, rack }: RackPath): string {
  return [building.name, room.name, rack.name].join(PATH_SEPARATOR);
}

/** Formats the levels of `path` that differ from `origin`; empty for the same rack. */
export function formatRelativeRackPath(path: RackPath, origin: RackPath): string {
  return (['building', 'room', 'rack'] as const)
    .filter((level) => path[level].id !== origin[level].id)
    .map((level) => path[level].name)
    .join(PATH_SEPARATOR);
}

/** Formats a port as seen from the rack `origin`, as in `PP-A-3` or `PP-A-3 (MDF › R2)`. */
export function formatRelativePortName(path: PortPath, origin: RackPath): string {
  const location = formatRelativeRackPath(path, origin);
  return location ? `${formatPortName(path)} (${location})` : formatPortName(path);
}

/** Formats a port for a heading, as in `PP-A · Port 3`. */
export function formatPortHeading(t: TFunction, { panel, port }: PortPath): string {
  return joinDetails(panel.name, t('common.portNumber', { number: port.number }));
}

export function formatPlacement(t: TFunction, placement: RuPlacement): string {
  const { ruPosition, ruSize } = placement;
  const position = ruSize === 1 ? ruPosition : `${ruPosition}–${getLastRU(placement)}`;
  return t('common.ruPosition', { position });
}

export function formatLength(t: TFunction, lengthM: number, unit: LengthUnit): string {
  return t(`common.length.${unit}`, { value: lengthM / METRES_PER_UNIT[unit] });
}

/** Translates a preset colour; other colours are the user's own text. */
export function formatColour(t: TFunction, colour: string): string {
  const preset = findPresetColour(colour);
  return preset ? t(`common.colours.${preset}`) : colour;
}

export function formatDateTime(t: TFunction, timestamp: number): string {
  return t('common.dateTime', {
    value: new Date(timestamp),
    formatParams: {
      value: {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      },
    },
  });
}

/** Lists the non-zero `counts`, as in `2 racks, 48 ports`. */
export function formatRecordCounts(t: TFunction, counts: Partial<RecordCounts>): string {
  const tables = TABLE_NAMES.filter((table) => counts[table]);
  return formatList(
    t,
    tables.map((table) => t(`common.counts.${table}`, { count: counts[table] })),
  );
}

export function formatPortUsage(t: TFunction, { patchedCount, freeCount }: PortUsage): string {
  return joinDetails(
    t('common.patchedCount', { count: patchedCount }),
    t('common.freeCount', { count: freeCount }),
  );
}

export function formatChange(t: TFunction, { action, subject }: ChangeDescription): string {
  return t(`changes.${action}`, { subject });
}

export function formatValidationError(t: TFunction, error: ValidationError): string {
  const parameters = Object.entries(error).map(([name, value]) => [
    name,
    Array.isArray(value) ? formatList(t, value) : value,
  ]);
  return t(`validation.${error.code}`, { replace: Object.fromEntries(parameters) });
}
