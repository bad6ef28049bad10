import { Dimensions, type ScaledSize, useWindowDimensions } from 'react-native';

export const SIDE_PANE_WIDTH = 390;
const MIN_SIDE_PANE_WINDOW_WIDTH = 768;

export function hasSidePane(windowSize: ScaledSize = Dimensions.get('window')): boolean {
  return windowSize.width >= MIN_SIDE_PANE_WINDOW_WIDTH;
}

export function useHasSidePane(): boolean {
  return hasSidePane(useWindowDimensions());
}
