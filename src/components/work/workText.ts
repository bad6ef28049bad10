import type { TFunction } from 'i18next';
import type { RackPath } from '../../store/model/paths';
import type { LengthUnit } from '../../store/model/settings';
import type { CableTotal } from '../../store/queries/work/cableTotals';
import type { WorkStep } from '../../store/queries/work/workList';
import {
  formatColour,
  formatLength,
  formatRelativePortName,
  joinDetails,
} from '../i18n/formatters';

interface StepText {
  /** The ports to touch. */
  readonly ports: string;
  readonly instruction: string;
  /** The details of the cable; empty if it has none. */
  readonly details: string;
}

/** Formats what is needed to pick a cable from stock, as in `Cat6A · 2 m · Blue`. */
export function formatCableSpecification(
  t: TFunction,
  { cableType, lengthM, colour }: Pick<CableTotal, 'cableType' | 'lengthM' | 'colour'>,
  lengthUnit: LengthUnit,
): string {
  return joinDetails(
    cableType,
    lengthM !== undefined && formatLength(t, lengthM, lengthUnit),
    colour && formatColour(t, colour),
  );
}

/** Describes `step` to someone who stands at the rack `origin`. */
export function formatWorkStep(
  t: TFunction,
  step: WorkStep,
  origin: RackPath,
  lengthUnit: LengthUnit,
): StepText {
  const { action, cable, path, farPath } = step;
  const nearEnd = formatRelativePortName(path, origin);
  const farEnd = farPath ? formatRelativePortName(farPath, origin) : (cable.externalLabel ?? '');
  const instruction = t(`work.actions.${action}`, { port: nearEnd });
  if (action === 'unplugFarEnd') {
    return { ports: farEnd, instruction, details: formatColour(t, cable.colour ?? '') };
  }
  const specification = formatCableSpecification(t, cable, lengthUnit);
  const details = joinDetails(cable.cableId, specification, cable.service, cable.comment);
  return { ports: `${nearEnd} → ${farEnd}`, instruction, details };
}
