import { foldAccents } from '../../model/names';
import { FIBRE_PATTERN, PORT_KIND_PATTERNS } from '../vocabulary/cellWords';

export type PortKind = keyof typeof PORT_KIND_PATTERNS;

const PORT_KINDS = Object.keys(PORT_KIND_PATTERNS) as PortKind[];

/** Reads a NetBox termination type such as `dcim.rearport`, or a port name such as `Front 3`. */
export function findPortKind(text: string): PortKind | undefined {
  if (/^\d*$/.test(text)) return undefined;
  const foldedText = foldAccents(text);
  return PORT_KINDS.find((kind) => PORT_KIND_PATTERNS[kind].test(foldedText));
}

/** Whether a cable type or a panel's name indicates fibre, as `OM4` and `ODF-1` do. */
export function isFibreText(text: string): boolean {
  return FIBRE_PATTERN.test(foldAccents(text));
}
