import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from './palette';
import { CONTROL_RADIUS, useThemeColors } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Icons are decorative; the control that contains one has the accessible label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'secondaryText',
}: IconProps): ReactElement {
  return <Glyph aria-hidden size={size} color={useThemeColors()[color]} style={styles.icon} />;
});

interface IconTileProps {
  readonly icon: IconComponent;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}Surface`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CONTROL_RADIUS },
});
