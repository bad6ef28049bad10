import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Caption } from './AppText';
import { CARD_PADDING } from './Card';
import type { FontStyle } from './fonts';
import { Icon } from './Icon';
import type { ColorName } from './palette';
import { Column, Row } from './Stacks';
import { Touchable, type TouchableProps } from './Touchable';

/** Below this width, at the default text size, `trailing` wraps under the text. */
const MIN_TEXT_WIDTH = 90;

interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked'
> {
  readonly title: string;
  readonly titleFont?: FontStyle;
  readonly titleColor?: ColorName;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  /** Passive content at the end of the tappable area, such as a badge. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  /** A separate control beside the tappable area, such as a menu button. */
  readonly action?: ReactNode;
  /** Content below the subtitle. */
  readonly children?: ReactNode;
}

export function ListRow({
  title,
  titleFont = 'semibold',
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  action,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  const Container = touchableProps.onPress ? Touchable : View;
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <Container {...touchableProps} style={[styles.content, !!action && styles.beforeAction]}>
      {leading}
      <Row isFlexible isWrapping gap={12} style={styles.body}>
        <Column style={[styles.text, { flexBasis }]}>
          <AppText font={titleFont} color={titleColor}>
            {title}
          </AppText>
          {!!subtitle && <Caption>{subtitle}</Caption>}
          {children}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Container>
  );
  if (!action) return content;
  return (
    <Row gap={0}>
      {content}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  body: { rowGap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
  beforeAction: { flex: 1, paddingRight: 0 },
  action: { paddingRight: 2 },
});
