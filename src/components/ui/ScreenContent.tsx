import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';
import { CardSegment } from './Card';
import { GUTTER, MAX_CONTENT_WIDTH } from './theme';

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

interface ScrollContentProps {
  readonly children: ReactNode;
  readonly ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, ref }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      {...SCROLL_CONTENT_PROPS}
      ref={ref}
      contentContainerStyle={[styles.content, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'keyboardDismissMode'
> {
  readonly items: readonly Item[];
  readonly renderRow: (item: Item, index: number) => ReactNode;
  readonly header?: ReactNode;
  readonly footer?: ReactElement;
  readonly emptyState?: ReactElement;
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
