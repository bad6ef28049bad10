import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AppText } from './AppText';
import { IconButton, TextButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { CARD_RADIUS, createThemedStyles, GUTTER, ThemeNameContext, useThemeName } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => unknown };
}

const TOAST_DURATION_MS = 6000;
/** A bottom bar of one row, or the canvas buttons, so that a toast rarely moves between screens. */
const MIN_CLEARANCE = 72;
const MARGIN = 12;
/** Below this width, at the default text size, the buttons wrap under the message. */
const MIN_MESSAGE_WIDTH = 110;

interface ToastState {
  readonly toast?: Toast;
  /** Keys the card, so that a repeated message is announced again. */
  readonly toastCount: number;
  readonly clearances: readonly { readonly height: number }[];
}

const useToastState = create<ToastState>(() => ({ toastCount: 0, clearances: [] }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastState.setState(({ toastCount }) => ({ toast, toastCount: toastCount + 1 }));
}

/** Hides `toast` if it is still the current one. */
export function dismissToast(toast: Toast): void {
  if (useToastState.getState().toast === toast) useToastState.setState({ toast: undefined });
}

/** Keeps toasts `height` points above the safe area while the calling component is mounted. */
export function useToastClearance(height: number): void {
  useEffect(() => {
    const clearance = { height };
    useToastState.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
    return () =>
      useToastState.setState(({ clearances }) => ({
        clearances: clearances.filter((other) => other !== clearance),
      }));
  }, [height]);
}

function ToastCard({ toast }: { readonly toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const alertProps = useAnnouncement(toast.message);
  useEffect(() => {
    const timeoutId = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);
  return (
    <View testID="toast" style={styles.card}>
      {toast.isError && <Icon icon={CircleAlert} color="error" />}
      <AppText {...alertProps} size="small" font="medium" style={[styles.message, { flexBasis }]}>
        {toast.message}
      </AppText>
      <Row style={styles.buttons}>
        {toast.action && <TextButton size="small" {...toast.action} />}
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('common.dismiss')}
          onPress={() => dismissToast(toast)}
        />
      </Row>
    </View>
  );
}

/** Renders the current toast in the opposite theme, so that it stands out from any screen. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const oppositeThemeName = useThemeName() === 'dark' ? 'light' : 'dark';
  const toast = useToastState((state) => state.toast);
  const toastCount = useToastState((state) => state.toastCount);
  const clearance = useToastState(({ clearances }) =>
    Math.max(MIN_CLEARANCE, ...clearances.map(({ height }) => height)),
  );
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + clearance + MARGIN }]}
    >
      <ThemeNameContext value={oppositeThemeName}>
        {toast && <ToastCard key={toastCount} toast={toast} />}
      </ThemeNameContext>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: 440 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 },
  buttons: { marginLeft: 'auto' },
}));
