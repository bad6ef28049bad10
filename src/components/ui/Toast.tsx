import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AppText } from './AppText';
import { IconButton, TextButton } from './Button';
import { Icon } from './Icon';
import { CARD_RADIUS, createThemedStyles, GUTTER, ThemeNameContext, useThemeName } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => unknown };
}

const TOAST_DURATION_MS = 6000;
/** Clears a screen's bottom bar. */
const BOTTOM_OFFSET = 84;

const useToastState = create<{ readonly toast?: Toast; readonly extraOffset: number }>(() => ({
  extraOffset: 0,
}));

/** Returns the `onLayout` of a temporary row in a bottom bar, which raises toasts above that row. */
export function useToastOffset(): (event: LayoutChangeEvent) => void {
  useEffect(() => () => useToastState.setState({ extraOffset: 0 }), []);
  return ({ nativeEvent }) => useToastState.setState({ extraOffset: nativeEvent.layout.height });
}

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastState.setState({ toast });
}

/** Hides `toast` if it is still the current one. */
export function dismissToast(toast: Toast): void {
  if (useToastState.getState().toast === toast) useToastState.setState({ toast: undefined });
}

function ToastCard({ toast }: { readonly toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const alertProps = useAnnouncement(toast.message);
  useEffect(() => {
    const timeoutId = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);
  return (
    <View style={styles.card}>
      {toast.isError && <Icon icon={CircleAlert} color="error" />}
      <AppText {...alertProps} size="small" font="medium" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && <TextButton size="small" {...toast.action} />}
      <IconButton
        icon={X}
        color="secondaryText"
        label={t('common.dismiss')}
        onPress={() => dismissToast(toast)}
      />
    </View>
  );
}

/** Renders the current toast in the opposite theme, so that it stands out from any screen. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const oppositeThemeName = useThemeName() === 'dark' ? 'light' : 'dark';
  const { toast, extraOffset } = useToastState();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET + extraOffset }]}
    >
      <ThemeNameContext value={oppositeThemeName}>
        {toast && <ToastCard toast={toast} />}
      </ThemeNameContext>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: 440 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
