import { InventoryStoreContext } from '../../store/state/hooks';
import type { InventoryStore } from '../../store/state/InventoryStore';
import { i18n } from '../i18n/i18n';
import { openScreen } from '../navigation/navigate';
import { getEditorHref } from '../navigation/routes';
import { LocationPicker } from '../picker/LocationPicker';
import { showDialog } from '../ui/Dialog';

function chooseRack(store: InventoryStore, roomId: string): Promise<string | undefined> {
  return showDialog<string>({ title: i18n.t('canvas.chooseRack') }, (closeDialog) => (
    <InventoryStoreContext value={store}>
      <LocationPicker
        table="racks"
        value={undefined}
        initialParentId={roomId}
        onChange={(rackId) => rackId && closeDialog(rackId)}
      />
    </InventoryStoreContext>
  ));
}

/** Opens the Panel Editor for a new panel. Without `rackId`, it first asks for the rack. */
export async function openNewPanelForm(
  store: InventoryStore,
  roomId: string,
  rackId: string | undefined,
): Promise<void> {
  const parentId = rackId ?? (await chooseRack(store, roomId));
  if (parentId) openScreen(getEditorHref('panels', { parentId }));
}
