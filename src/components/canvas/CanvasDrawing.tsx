import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useHasCjkFonts } from '../ui/fonts';
import { useThemeColors } from '../ui/theme';
import { LocationTags } from './LocationTags';
import { buildScene } from './scene/buildScene';
import type { SceneInput } from './scene/sceneContext';
import { SceneSvg } from './SceneSvg';
import { STAGE_UNIT } from './viewport/drawingArea';
import type { Viewport } from './viewport/viewport';

interface CanvasDrawingProps extends Omit<SceneInput, 'colors' | 'typeface' | 't'> {
  readonly liveViewport: SharedValue<Viewport>;
  readonly isCovered: boolean;
}

/**
 * The outer view applies the live viewport and knows nothing of the scene. The inner view puts the
 * scene at its position in the room, in the same commit as its elements. So a redraw cannot jump.
 */
function TransformedScene(props: CanvasDrawingProps): ReactElement {
  const { inventory, geometry, viewport, size, margin, selection, liveViewport } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const typeface = useHasCjkFonts() ? 'noto' : 'plex';
  const scene = useMemo(
    () =>
      buildScene({ inventory, geometry, viewport, size, margin, selection, colors, typeface, t }),
    [inventory, geometry, viewport, size, margin, selection, colors, typeface, t],
  );
  const stageStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale * STAGE_UNIT }] };
  });
  const sceneStyle = {
    width: scene.viewBox.width,
    height: scene.viewBox.height,
    transform: [
      { translateX: scene.drawnRect.x / STAGE_UNIT },
      { translateY: scene.drawnRect.y / STAGE_UNIT },
      { scale: 1 / (scene.scale * STAGE_UNIT) },
    ],
  };
  return (
    <View aria-hidden style={styles.container}>
      <Animated.View testID="canvas-stage" style={[styles.layer, size, stageStyle]}>
        <View style={[styles.layer, styles.scene, sceneStyle]}>
          <SceneSvg scene={scene} />
        </View>
      </Animated.View>
      <LocationTags view={props} liveViewport={liveViewport} />
    </View>
  );
}

/** While it is covered, the drawing ignores all changes and keeps its last scene. */
export const CanvasDrawing = memo(TransformedScene, (_previous, next) => next.isCovered);

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  // A browser then keeps the drawing as a bitmap between redraws, as iOS and Android do.
  scene: { willChange: 'transform' },
});
