import type { PortChoice } from '../../store/queries/pickerChoices';
import { createThemedStyles } from '../ui/theme';

type PortState = 'free' | 'reserved' | 'patched';

export function getPortState({ presentCable, plannedCable }: PortChoice): PortState {
  if (plannedCable) return 'reserved';
  return presentCable ? 'patched' : 'free';
}

/** The fill and outline of each `PortState`, for a cell and for its legend. */
export const usePortStateStyles = createThemedStyles((colors) => ({
  free: { borderColor: colors.border },
  patched: { borderColor: colors.controlBorder, backgroundColor: colors.neutralSurface },
  reserved: {
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
}));
