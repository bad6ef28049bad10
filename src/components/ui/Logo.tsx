import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { THEME_COLORS } from './palette';

export function Logo({ size }: { readonly size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Cable size={size * 0.66} color={THEME_COLORS.light.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEME_COLORS.light.accent,
  },
});
