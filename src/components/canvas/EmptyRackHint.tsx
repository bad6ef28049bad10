import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../ui/Banner';

/** Floats above the rack, and lets a long press through to it. */
export function EmptyRackHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.banner}>
        <Banner
          tone="accent"
          icon={Pointer}
          title={t('canvas.emptyRack.title')}
          message={t('canvas.emptyRack.message')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  banner: { width: '80%', maxWidth: 300 },
});
