import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { CardSegment } from './Card';
import { BottomBarHeightContext } from './ScreenFrame';
import { GUTTER, MAX_CONTENT_WIDTH } from './theme';

/** The space below the caret for the rest of its input and a line of hint or error. */
const CARET_CLEARANCE = 48;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: GUTTER,
  },
  sections: { gap: 12 },
  listHeader: { gap: 12, marginBottom: 8 },
});

/** The props that give any scroll view or list the gutter and readable width of a screen. */
export const SCROLL_CONTENT_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
} as const;

const SECTION_SCROLL_PROPS = {
  ...SCROLL_CONTENT_PROPS,
  contentContainerStyle: [styles.content, styles.sections],
};

interface ScrollContentProps {
  readonly children: ReactNode;
  readonly ref?: Ref<ScrollView>;
}

/** `ScrollContent` for a screen without text inputs, which need not track the keyboard. */
export function ReadOnlyContent({ children, ref }: ScrollContentProps): ReactElement {
  return (
    <ScrollView {...SECTION_SCROLL_PROPS} ref={ref}>
      {children}
    </ScrollView>
  );
}

/** `ScreenFrame` only shrinks for the keyboard; this view scrolls the focused input above it. */
export function ScrollContent({ children, ref }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...SECTION_SCROLL_PROPS}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      mode="layout"
      bottomOffset={useContext(BottomBarHeightContext) + CARET_CLEARANCE}
      disableScrollOnKeyboardHide
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'onScrollBeginDrag' | 'tabIndex'
> {
  readonly items: readonly Item[];
  readonly renderRow: (item: Item, index: number) => ReactNode;
  readonly header?: ReactNode;
  readonly footer?: ReactElement;
  readonly emptyState?: ReactElement;
  readonly ref?: Ref<FlatList<Item>>;
}

/** A virtualised list whose rows form one card. Items are keyed by `key` or `id` by default. */
export function CardList<Item>({
  items,
  renderRow,
  header,
  footer,
  emptyState,
  ...listProps
}: CardListProps<Item>): ReactElement {
  return (
    <FlatList
      {...SCROLL_CONTENT_PROPS}
      {...listProps}
      data={items}
      windowSize={5}
      // The default fill rate of 10 rows every 50 ms, in shorter tasks.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      ListHeaderComponent={header ? <View style={styles.listHeader}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
    />
  );
}
