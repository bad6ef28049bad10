import type { TFunction } from 'i18next';
import type { Rejection } from '../../store/patchSchedule/scheduleErrors';
import { formatLineError, formatLineMessage } from '../import/formatLineError';

/** Formats a skipped row or an error of the whole file, as in `Line 4: Touches no patch panel`. */
export function formatRejection(t: TFunction, rejection: Rejection): string {
  if ('error' in rejection) return formatLineError(t, rejection);
  const { code, limit } = rejection;
  return formatLineMessage(t, rejection, t(`schedule.errors.${code}`, { limit }));
}
