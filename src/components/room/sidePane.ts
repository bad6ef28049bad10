import { useWindowDimensions } from 'react-native';

export const SIDE_PANE_WIDTH = 390;
const MIN_SIDE_PANE_WINDOW_WIDTH = 768;

export function useHasSidePane(): boolean {
  return useWindowDimensions().width >= MIN_SIDE_PANE_WINDOW_WIDTH;
}
