import type { NumberRange } from './limits';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export const LABEL_TEXTS = [
  'farEnd',
  'label',
  'cableId',
  'service',
  'portTitle',
  'portNumber',
] as const;
export const LABEL_DIMENSIONS = ['pitchMm', 'heightMm', 'groupSize', 'groupGapMm'] as const;

export type LabelDimension = (typeof LABEL_DIMENSIONS)[number];
export type PaperSize = (typeof PAPER_SIZES)[number];
export type LabelText = (typeof LABEL_TEXTS)[number];

export interface LabelOptions {
  readonly text: LabelText;
  /** The distance between the centres of adjacent ports in a group. */
  readonly pitchMm: number;
  readonly heightMm: number;
  readonly groupSize: number;
  /** The distance that a group boundary adds to the pitch. */
  readonly groupGapMm: number;
}

export const DEFAULT_LABEL_OPTIONS: LabelOptions = {
  text: 'farEnd',
  pitchMm: 17.5,
  heightMm: 9,
  groupSize: 6,
  groupGapMm: 6,
};

export const LABEL_OPTION_RANGES = {
  pitchMm: { min: 5, max: 80 },
  heightMm: { min: 5, max: 40 },
  groupSize: { min: 1, max: 48 },
  groupGapMm: { min: 0, max: 80 },
} satisfies Record<LabelDimension, NumberRange>;

export function isValidLabelDimension(dimension: LabelDimension, value: number): boolean {
  const { min, max } = LABEL_OPTION_RANGES[dimension];
  return value >= min && value <= max && (dimension !== 'groupSize' || Number.isInteger(value));
}
