import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type PressHandlers, useCanvasGesture } from './viewport/useCanvasGesture';
import type { ViewportController } from './viewport/useViewport';
import { useBrowserInput } from './viewport/useBrowserInput';

interface GestureLayerProps extends PressHandlers {
  readonly controller: ViewportController;
}

/** Takes all input above the drawing. It is never transformed, so its coordinates are points. */
export function GestureLayer({ controller, ...pressHandlers }: GestureLayerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View ref={useBrowserInput(controller)} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={useCanvasGesture(controller, pressHandlers)}>
        <View
          accessible
          role="img"
          aria-label={t('canvas.description')}
          testID="canvas"
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}
