import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findPresetColour } from '../../store/model/cableColours';
import { CABLE_COLORS, type ThemeColors } from './palette';
import { useThemeColors } from './theme';

interface CableFill {
  readonly backgroundColor: string;
  readonly borderColor: string;
  readonly borderWidth: number;
}

/** Returns the style of a preset `colour`. An outline keeps black and white visible anywhere. */
export function getCableFill(
  colour: string | undefined,
  colors: ThemeColors,
): CableFill | undefined {
  const preset = findPresetColour(colour);
  if (!preset) return undefined;
  const borderWidth = preset === 'black' || preset === 'white' ? 1 : 0;
  return { backgroundColor: CABLE_COLORS[preset], borderColor: colors.controlBorder, borderWidth };
}

interface ColourDotProps {
  readonly colour: string | undefined;
  readonly size?: number;
}

/** Renders nothing for a colour that is not a preset. Name the colour in adjacent text. */
export function ColourDot({ colour, size = 12 }: ColourDotProps): ReactElement | null {
  const fill = getCableFill(colour, useThemeColors());
  return fill ? (
    <View style={[fill, { width: size, height: size, borderRadius: size / 2 }]} />
  ) : null;
}
