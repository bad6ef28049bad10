import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Caption } from './AppText';
import { Column } from './Stacks';
import { createThemedStyles, GUTTER, MAX_CONTENT_WIDTH } from './theme';
import { useToastClearance } from './Toast';

/** The header is fixed, so its text grows less than content does at large text sizes. */
const MAX_HEADER_FONT_SCALE = 1.4;

/** The height that the screen's bottom bar takes above the keyboard. */
export const BottomBarHeightContext = createContext(0);

interface HeaderTitleProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly size?: 'title' | 'heading';
}

export function HeaderTitle({ title, subtitle, size = 'heading' }: HeaderTitleProps): ReactElement {
  const styles = useStyles();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  return (
    <Column isFlexible style={styles.title}>
      <AppText {...lineProps} role="heading" size={size} font="semibold" ellipsizeMode="middle">
        {title}
      </AppText>
      {!!subtitle && (
        <Caption {...lineProps} ellipsizeMode="head">
          {subtitle}
        </Caption>
      )}
    </Column>
  );
}

function KeyboardAvoidingScreen(viewProps: ViewProps): ReactElement {
  // The keyboard covers the bottom inset, so that much of its height needs no padding.
  const offset = -useSafeAreaInsets().bottom;
  return <KeyboardAvoidingView {...viewProps} behavior="padding" keyboardVerticalOffset={offset} />;
}

export interface ScreenFrameProps {
  readonly header: ReactNode;
  /** The primary action. It stays above the keyboard and the safe area. */
  readonly bottomBar?: ReactNode;
  /** For a screen without text inputs. Changing it remounts the screen's content. */
  readonly isKeyboardIgnored?: boolean;
  /** Another screen is on top, so toasts need not clear `bottomBar`. */
  readonly isCovered?: boolean;
  readonly children?: ReactNode;
}

export function ScreenFrame({
  header,
  bottomBar,
  isKeyboardIgnored,
  isCovered,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredBarHeight, setMeasuredBarHeight] = useState(0);
  const bottomBarHeight = bottomBar ? measuredBarHeight : 0;
  useToastClearance(isCovered ? 0 : bottomBarHeight);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const Container = isKeyboardIgnored ? View : KeyboardAvoidingScreen;
  return (
    <Container style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>{header}</View>
      </View>
      <View style={[styles.screen, sideInsets]}>
        <BottomBarHeightContext value={bottomBarHeight}>{children}</BottomBarHeightContext>
      </View>
      <View style={[!!bottomBar && styles.bottomBar, sideInsets, { paddingBottom: insets.bottom }]}>
        {!!bottomBar && (
          <View
            style={styles.bottomBarContent}
            onLayout={({ nativeEvent }) => setMeasuredBarHeight(nativeEvent.layout.height)}
          >
            {bottomBar}
          </View>
        )}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 8,
  },
  title: { paddingVertical: 4 },
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  bottomBarContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
}));
