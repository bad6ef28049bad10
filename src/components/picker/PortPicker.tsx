import { type ReactElement, useState } from 'react';
import { HIERARCHY_TABLES, parsePortId } from '../../store/model/records';
import {
  listPortChoices,
  type PortChoice,
  skipSingleChoices,
} from '../../store/queries/pickerChoices';
import { useInventoryQuery, useInventorySnapshot } from '../../store/state/hooks';
import { LocationPicker } from './LocationPicker';
import { PortChoices, type PortChoicesProps } from './PortChoices';

interface PortPickerProps extends Pick<PortChoicesProps, 'isDisabled' | 'isUsageHidden'> {
  readonly value: string | undefined;
  /** Receives undefined when the user leaves the panel of `value`. */
  readonly onChange: (portId: string | undefined) => void;
  /** The panel, rack, room or building on which the picker opens when there is no `value`. */
  readonly initialLocationId: string;
  /** Which ports are listed. The default is all of them. */
  readonly isSelectable?: (choice: PortChoice) => boolean;
  /** A patch cable whose ports count as free, because it is the one being edited. */
  readonly ignoredCableId?: string;
}

export function PortPicker({
  value,
  onChange,
  initialLocationId,
  isSelectable = () => true,
  ignoredCableId,
  ...choiceProps
}: PortPickerProps): ReactElement {
  const initialPanel = useInventorySnapshot((inventory) => {
    const locationId = value ? parsePortId(value).panelId : initialLocationId;
    return inventory.panels.get(skipSingleChoices(inventory, locationId, HIERARCHY_TABLES.length));
  });
  const [browsedPanelId, setBrowsedPanelId] = useState(initialPanel?.id);
  const panelId = value ? parsePortId(value).panelId : browsedPanelId;
  const choices = useInventoryQuery(listPortChoices, panelId ?? '', ignoredCableId);
  return (
    <LocationPicker
      table="panels"
      value={panelId}
      initialParentId={initialPanel?.rackId ?? initialLocationId}
      onChange={(newPanelId) => {
        setBrowsedPanelId(newPanelId);
        if (value) onChange(undefined);
      }}
    >
      <PortChoices
        choices={choices.filter(isSelectable)}
        {...choiceProps}
        value={value}
        onChange={onChange}
      />
    </LocationPicker>
  );
}
