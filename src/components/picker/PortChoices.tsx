import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PortChoice } from '../../store/queries/pickerChoices';
import { CARD_PADDING } from '../ui/Card';
import { MIN_TOUCH_SIZE } from '../ui/theme';
import { NestedScrollView } from './NestedScrollView';
import { PortChoiceCell } from './PortChoiceCell';
import { PortChoiceLegend } from './PortChoiceLegend';

const CELL_GAP = 6;
const LABELLED_CELL_WIDTH = 74;
/** Ends within a row, which shows that the grid scrolls. */
const MAX_GRID_HEIGHT = 232;

export interface PortChoicesProps {
  readonly choices: readonly PortChoice[];
  /** Which ports are shown but cannot be chosen. */
  readonly isDisabled?: (choice: PortChoice) => boolean;
  /** Omits the marks for patched and reserved ports, where patch cables do not matter. */
  readonly isUsageHidden?: boolean;
  readonly value: string | undefined;
  readonly onChange: (portId: string) => void;
}

export function PortChoices({
  choices,
  isDisabled,
  isUsageHidden,
  value,
  onChange,
}: PortChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [gridWidth, setGridWidth] = useState(0);
  const cellWidth = choices.some(({ port }) => port.label) ? LABELLED_CELL_WIDTH : MIN_TOUCH_SIZE;
  const columnCount = Math.floor(gridWidth / (cellWidth * Math.max(1, fontScale) + CELL_GAP)) || 1;

  // At exactly 100%, rounding can wrap the last cell of a row.
  const slotStyle = { width: `${99.99 / columnCount}%` } as const;

  function scrollToSelection(_contentWidth: number, contentHeight: number): void {
    if (choices.length === 0) return;
    const rowIndex = Math.floor(choices.findIndex(({ port }) => port.id === value) / columnCount);
    const rowHeight = contentHeight / Math.ceil(choices.length / columnCount);
    const offset = Math.min((rowIndex - 1.5) * rowHeight, contentHeight - MAX_GRID_HEIGHT);
    scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }

  return (
    <>
      <NestedScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        onContentSizeChange={scrollToSelection}
        style={styles.viewport}
      >
        <View role="radiogroup" aria-label={t('common.fields.port')} style={styles.grid}>
          {gridWidth > 0 &&
            choices.map((choice) => (
              <View key={choice.port.id} style={[styles.slot, slotStyle]}>
                <PortChoiceCell
                  choice={isUsageHidden ? { port: choice.port } : choice}
                  isSelected={choice.port.id === value}
                  disabled={isDisabled?.(choice)}
                  onPress={() => onChange(choice.port.id)}
                />
              </View>
            ))}
        </View>
      </NestedScrollView>
      {isUsageHidden ? <View style={styles.spacer} /> : <PortChoiceLegend choices={choices} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { maxHeight: MAX_GRID_HEIGHT, marginHorizontal: CARD_PADDING - CELL_GAP / 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { padding: CELL_GAP / 2 },
  spacer: { height: CARD_PADDING - CELL_GAP / 2 },
});
