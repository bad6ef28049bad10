import type { PanelRole, RuPlacement } from '../../model/records';
import type { PortKind } from '../cells/portKinds';
import type { ScheduleRow } from './readScheduleRows';
import type { RowValues } from './scheduleRequest';

/** A port as a row names it. An absent level is matched against the inventory or defaulted. */
export interface NamedPort {
  readonly building?: string;
  readonly room?: string;
  readonly rack?: string;
  /** `qualifySwitchNames` may change it. */
  panel: string;
  /** Empty if the row names a device without a port. */
  readonly portName: string;
  /** The whole cell, if `panel` was split from it. */
  readonly cellText?: string;
  readonly role: PanelRole;
  readonly kind?: PortKind;
  readonly placement?: RuPlacement;
}

export interface CircuitEnd {
  readonly port: NamedPort;
  /** The switch that `port` is patched to; text if the row lacks the switch's name or port. */
  readonly switchPort?: NamedPort | string;
}

/** One port of a row's range, with everything that the row connects to it. */
export interface Circuit {
  readonly row: ScheduleRow;
  /** The values that remain once the ends are read. */
  readonly values: RowValues;
  /** Always on a patch panel. */
  readonly first: CircuitEnd;
  readonly second?: CircuitEnd;
}
