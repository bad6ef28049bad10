import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AppText } from './AppText';
import { Button } from './Button';
import { createThemedStyles, GUTTER, MAX_CONTENT_WIDTH } from './theme';

export interface DialogText {
  readonly title: string;
  readonly message?: string;
  readonly cancelLabel?: string;
}

interface OpenDialog extends DialogText {
  readonly content: ReactNode;
  readonly isVisible: boolean;
  readonly closeDialog: () => void;
  readonly resolveResult: () => void;
}

const useDialogState = create<{ readonly dialog?: OpenDialog }>(() => ({}));

/**
 * Shows a modal sheet. Resolves with the value passed to `closeDialog`, or with undefined if the
 * user dismisses it or another dialog is open. A native modal covers toasts, so act on the result.
 */
export function showDialog<Result>(
  text: DialogText,
  renderContent: (closeDialog: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  if (useDialogState.getState().dialog?.isVisible) return Promise.resolve(undefined);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function closeDialog(result?: Result): void {
      const resolveResult = (): void => resolve(result);
      useDialogState.setState({ dialog: { ...dialog, isVisible: false, resolveResult } });
      // iOS cannot present another sheet until `onDismiss`, an event that Android does not send.
      if (Platform.OS !== 'ios') resolveResult();
    }
    const dialog: OpenDialog = {
      ...text,
      content: renderContent(closeDialog),
      isVisible: true,
      closeDialog: () => closeDialog(),
      resolveResult: () => undefined,
    };
    useDialogState.setState({ dialog });
  });
}

/** Renders the open dialog: at the bottom of a phone, within reach of a thumb, or else centred. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const dialog = useDialogState((state) => state.dialog);
  const scrollRef = useRef<ScrollView>(null);
  if (!dialog) return null;
  const insetStyle = { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={dialog.title}
      visible={dialog.isVisible}
      onShow={() => scrollRef.current?.flashScrollIndicators()}
      onRequestClose={dialog.closeDialog}
      onDismiss={dialog.resolveResult}
    >
      <View style={[styles.scrim, insetStyle, isCentred && styles.centred]}>
        <View style={styles.sheet} onAccessibilityEscape={dialog.closeDialog}>
          <ScrollView ref={scrollRef} persistentScrollbar contentContainerStyle={styles.content}>
            <AppText role="heading" size="heading" font="semibold">
              {dialog.title}
            </AppText>
            {!!dialog.message && <AppText color="secondaryText">{dialog.message}</AppText>}
            {dialog.content}
          </ScrollView>
          <Button
            variant="secondary"
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={dialog.closeDialog}
            style={styles.cancel}
          />
        </View>
        {/* After the sheet, so that focus starts on the sheet's first control. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dialog.closeDialog}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: GUTTER, paddingBottom: 0, gap: 12 },
  cancel: { margin: GUTTER, marginTop: 8 },
}));
