import { create } from 'zustand';
import type { InventoryStore } from './InventoryStore';

export interface CanvasSelection {
  readonly panelId: string;
  readonly portId?: string;
}

interface CanvasSelectionState {
  readonly selection?: CanvasSelection;
  /** True from "Show on canvas" until a visible canvas has moved to `selection`. */
  readonly isRevealPending: boolean;
  /** The panel that was added or moved last, until a visible canvas has moved to it. */
  readonly pendingPanelId?: string;
}

export const useCanvasSelectionState = create<CanvasSelectionState>(() => ({
  isRevealPending: false,
}));

export function setCanvasSelection(selection: CanvasSelection | undefined): void {
  const current = useCanvasSelectionState.getState().selection;
  if (current?.panelId === selection?.panelId && current?.portId === selection?.portId) return;
  useCanvasSelectionState.setState({ selection, isRevealPending: false });
}

export function requestReveal(selection: CanvasSelection): void {
  useCanvasSelectionState.setState({ selection, isRevealPending: true });
}

export function completeReveal(): void {
  useCanvasSelectionState.setState({ isRevealPending: false });
}

export function clearPendingPanel(): void {
  useCanvasSelectionState.setState({ pendingPanelId: undefined });
}

/** Sets `pendingPanelId` at each later commit that adds or moves a panel. Returns the unsubscriber. */
export function subscribeToPanelPlacements(store: InventoryStore): () => void {
  clearPendingPanel();
  return store.state.subscribe(({ panelChanges }, previousState) => {
    if (panelChanges === previousState.panelChanges) return;
    const change = panelChanges?.find(
      ({ before, after }) =>
        after && (after.rackId !== before?.rackId || after.ruPosition !== before.ruPosition),
    );
    if (change) useCanvasSelectionState.setState({ pendingPanelId: change.id });
  });
}
