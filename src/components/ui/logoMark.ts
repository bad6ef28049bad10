/** The mark is a patch cable in a square of `size` units. The app icons are rendered from it. */
export const LOGO_MARK = {
  size: 88,
  cornerRadius: 20,
  cablePath: 'M25 40V60a9.5 9.5 0 0 0 19 0V28a9.5 9.5 0 0 1 19 0V48',
  cableWidth: 5,
  /** One RJ45 plug: its body, three contact slots and its boot. Fill it with the even-odd rule. */
  plugPath:
    'M18 16h14a2 2 0 0 1 2 2v13a2 2 0 0 1-2 2H18a2 2 0 0 1-2-2V18a2 2 0 0 1 2-2z' +
    'M19.5 19h2v6h-2zM24 19h2v6h-2zM28.5 19h2v6h-2z' +
    'M18.5 34.5h13L29 42H21z',
  secondPlugTransform: 'rotate(180 44 44)',
} as const;
