import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { listDisplacedCables } from '../../../store/queries/work/plannedMoves';
import { getRecord } from '../../../store/model/inventory';
import { getFarPortId } from '../../../store/model/records';
import type { PortChoice } from '../../../store/queries/pickerChoices';
import { useInventorySnapshot, useInventoryStore } from '../../../store/state/hooks';
import { PortPicker } from '../../picker/PortPicker';
import type { PatchFieldProps, PatchTarget } from './patchFormValues';

interface CableEndPickerProps extends PatchFieldProps {
  readonly name: 'fromPortId' | 'toPortId';
  readonly label: string;
}

/** Returns the panel of the cable's far end, or else the panel used last, or else the rack. */
function useInitialLocationId({ path, cable }: PatchTarget): string {
  const store = useInventoryStore();
  return useInventorySnapshot((inventory) => {
    const farPort = getRecord(inventory, 'ports', cable && getFarPortId(cable, path.port.id));
    const { lastPatchPanelId } = store.state.getState().settings;
    const lastPanel = getRecord(inventory, 'panels', lastPatchPanelId);
    return farPort?.panelId ?? lastPanel?.id ?? path.rack.id;
  });
}

/** Lists the free ports for one end of the cable. A planned move may also take a patched port. */
export const CableEndPicker = memo(function CableEndPicker({
  form,
  target,
  name,
  label,
}: CableEndPickerProps): ReactElement {
  const { control } = form;
  const { cable, intent } = target;
  const { value, onChange } = useController({ control, name }).field;
  const [status, otherEndId] = useWatch({
    control,
    name: ['status', name === 'toPortId' ? 'fromPortId' : 'toPortId'],
  });
  const isPlannedMove = useInventorySnapshot(
    (inventory) =>
      intent === 'planMove' ||
      (cable?.status === 'planned' && listDisplacedCables(inventory, cable).length > 0),
  );

  function isSelectable({ port, presentCable }: PortChoice): boolean {
    if (port.id === value) return true;
    if (port.id === otherEndId) return false;
    return !presentCable || (isPlannedMove && presentCable.id !== cable?.id);
  }

  return (
    <View role="group" aria-label={label}>
      <PortPicker
        value={value || undefined}
        onChange={(portId) => onChange(portId ?? '')}
        initialLocationId={useInitialLocationId(target)}
        isSelectable={isSelectable}
        isDisabled={({ plannedCable }) => status === 'planned' && !!plannedCable}
        ignoredCableId={intent === 'planMove' ? undefined : cable?.id}
      />
    </View>
  );
});
