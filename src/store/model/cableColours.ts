import { normalizeName } from './names';

export const PRESET_COLOURS = [
  'blue',
  'yellow',
  'green',
  'red',
  'orange',
  'grey',
  'white',
  'black',
  'violet',
  'aqua',
  'pink',
  'brown',
] as const;

export type PresetColour = (typeof PRESET_COLOURS)[number];

const PRESETS_BY_NAME = new Map<string, PresetColour>([
  ...PRESET_COLOURS.map((colour) => [colour, colour] as const),
  ['gray', 'grey'],
]);

/** Returns the preset that `colour` names in English, in any letter case. */
export function findPresetColour(colour: string | undefined): PresetColour | undefined {
  if (colour === undefined) return undefined;
  return PRESETS_BY_NAME.get(colour) ?? PRESETS_BY_NAME.get(normalizeName(colour));
}
