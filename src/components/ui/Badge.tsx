import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { Tone } from './palette';
import { useThemeColors } from './theme';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}Surface`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText size="caption" font="medium" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6 },
});
