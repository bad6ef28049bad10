import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  /** Omit it when adjacent text states the same value; the bar is then decorative. */
  readonly label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  const accessibilityProps: ViewProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percentage,
      }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
