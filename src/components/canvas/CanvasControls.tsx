import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { IconButton, TextButton } from '../ui/Button';
import { CARD_RADIUS, createThemedStyles } from '../ui/theme';
import { measureText } from './scene/textMetrics';
import { getFitViewport } from './viewport/targetViewports';
import type { ViewportController } from './viewport/useViewport';
import { getViewCentre, zoomViewport } from './viewport/viewport';

export interface CanvasActions {
  readonly onListPanels: () => void;
  readonly onAddPanel: () => unknown;
}

interface CanvasControlsProps extends CanvasActions {
  readonly controller: ViewportController;
}

const ZOOM_STEP = 1.7;
const LABEL_FONT_SIZE = 14;
/** The width in points of everything in the row except the two labels. */
const FIXED_WIDTH = 208;

export const CanvasControls = memo(function CanvasControls({
  controller,
  onListPanels,
  onAddPanel,
}: CanvasControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { limits, animateTo, getRestingViewport } = controller;
  const actions = [
    { label: t('sites.panels.heading'), icon: List, onPress: onListPanels },
    { label: t('sites.panels.add'), icon: SquarePlus, onPress: onAddPanel },
  ];
  const labelWidthEm = measureText(actions.map(({ label }) => label).join(''), 'semibold');
  const hasLabels = FIXED_WIDTH + labelWidthEm * LABEL_FONT_SIZE * fontScale <= limits.size.width;

  function zoomBy(factor: number): void {
    const centre = getViewCentre(limits.size);
    scheduleOnUI(() => {
      'worklet';
      animateTo(zoomViewport(getRestingViewport(), factor, centre, limits));
    });
  }

  return (
    <>
      <View style={[styles.group, styles.actions, hasLabels && styles.labelledActions]}>
        {actions.map(({ icon, ...action }) =>
          hasLabels ? (
            <TextButton key={action.label} size="small" {...action} />
          ) : (
            <IconButton key={action.label} icon={icon} color="accent" {...action} />
          ),
        )}
      </View>
      <View style={[styles.group, styles.zoom]}>
        <IconButton
          icon={Minus}
          label={t('canvas.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={Scan}
          label={t('canvas.fit')}
          onPress={() => scheduleOnUI(animateTo, getFitViewport(limits.bounds, limits.size))}
        />
        <IconButton icon={Plus} label={t('canvas.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  group: {
    position: 'absolute',
    bottom: 16,
    flexDirection: 'row',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { left: 12 },
  labelledActions: { gap: 8, paddingHorizontal: 8 },
  zoom: { right: 12 },
}));
