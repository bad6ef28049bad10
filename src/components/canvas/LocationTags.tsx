import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { formatPlacement, joinDetails } from '../i18n/formatters';
import { AppText } from '../ui/AppText';
import { createThemedStyles } from '../ui/theme';
import type { RoomView } from './scene/sceneContext';
import { listLocationTags, type LocationTag } from './scene/viewLocation';
import type { Viewport } from './viewport/viewport';

interface LocationTagsProps {
  readonly view: RoomView;
  readonly liveViewport: SharedValue<Viewport>;
}

function PinnedTag({
  tag: { rack, panel, left, right },
  view,
  liveViewport,
}: LocationTagsProps & { readonly tag: LocationTag }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = (right - left) * view.viewport.scale;
  const positionStyle = useAnimatedStyle(() => {
    const { x, scale } = liveViewport.get();
    return { transform: [{ translateX: ((left + right) / 2) * scale + x }] };
  });
  return (
    <Animated.View style={[styles.container, { width, left: -width / 2 }, positionStyle]}>
      <View style={styles.tag}>
        <AppText size="caption" font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {joinDetails(rack.name, panel?.name, panel && formatPlacement(t, panel))}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Names the racks and panels that continue above the view, at its top edge. */
export function LocationTags(props: LocationTagsProps): ReactElement[] {
  return listLocationTags(props.view).map((tag) => (
    <PinnedTag key={tag.rack.id} tag={tag} {...props} />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: 0, alignItems: 'center', paddingHorizontal: 4 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
