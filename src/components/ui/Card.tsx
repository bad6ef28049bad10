import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_RADIUS, createThemedStyles } from './theme';

export const CARD_PADDING = 14;

interface CardProps extends ViewProps {
  /** For children that have their own padding, such as rows. */
  readonly isUnpadded?: boolean;
}

export function Card({ isUnpadded, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.segment, styles.first, styles.last, !isUnpadded && styles.padded, style]}
    />
  );
}

interface CardSegmentProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row of a card whose rows are rendered separately, as in a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A card without padding that has a divider between its children. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    borderBottomWidth: 1,
  },
  padded: { padding: CARD_PADDING, gap: 8 },
}));
