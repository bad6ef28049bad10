import { create } from 'zustand';

export interface CanvasSelection {
  readonly panelId: string;
  readonly portId?: string;
}

interface CanvasSelectionState {
  readonly selection?: CanvasSelection;
  /** True from "Show on canvas" until a visible canvas has moved to `selection`. */
  readonly isRevealPending: boolean;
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
