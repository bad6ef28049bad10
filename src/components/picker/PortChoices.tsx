import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import type { PortChoice } from '../../store/queries/pickerChoices';
import { formatList } from '../i18n/formatters';
import { AppText, Caption } from '../ui/AppText';
import { CARD_PADDING } from '../ui/Card';
import { Row } from '../ui/Stacks';
import { CONTROL_RADIUS, createThemedStyles, MIN_TOUCH_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { NestedScrollView } from './NestedScrollView';

const CELL_GAP = 6;
const LABELLED_CELL_WIDTH = 74;
/** Ends within a row, which shows that the grid scrolls. */
const MAX_GRID_HEIGHT = 232;

type PortState = 'free' | 'reserved' | 'patched';

function getPortState({ presentCable, plannedCable }: PortChoice): PortState {
  if (plannedCable) return 'reserved';
  return presentCable ? 'patched' : 'free';
}

interface PortCellProps {
  readonly choice: PortChoice;
  readonly isSelected: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function PortCell({ choice, isSelected, ...touchableProps }: PortCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, label } = choice.port;
  const nameParts = [
    t('common.portNumber', { number }),
    label,
    choice.presentCable && t('portForms.picker.patched'),
    choice.plannedCable && t('portForms.picker.reserved'),
  ].filter((part) => part !== undefined);
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList(t, nameParts)}
      style={[styles.cell, styles[getPortState(choice)], isSelected && styles.selected]}
    >
      <AppText font="mono" color={isSelected ? 'onAccent' : 'text'}>
        {number}
      </AppText>
      {!!label && (
        <Caption
          numberOfLines={1}
          ellipsizeMode="head"
          color={isSelected ? 'onAccent' : 'secondaryText'}
        >
          {label}
        </Caption>
      )}
    </Touchable>
  );
}

function PortLegend({ choices }: { readonly choices: readonly PortChoice[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const states = new Set(choices.map(getPortState));
  const freeCount = choices.filter(({ presentCable }) => !presentCable).length;
  const markedStates = (['patched', 'reserved'] as const).filter((state) => states.has(state));
  return (
    <Row isWrapping style={styles.legend}>
      {choices.length === 0 && <Caption>{t('portForms.picker.noPort')}</Caption>}
      {freeCount > 0 && <Caption>{t('portForms.picker.freePorts', { count: freeCount })}</Caption>}
      {markedStates.map((state) => (
        <Row key={state} gap={4}>
          <View style={[styles.swatch, styles[state]]} />
          <Caption>{t(`portForms.picker.${state}`)}</Caption>
        </Row>
      ))}
    </Row>
  );
}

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
  const styles = useStyles();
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
                <PortCell
                  choice={isUsageHidden ? { port: choice.port } : choice}
                  isSelected={choice.port.id === value}
                  disabled={isDisabled?.(choice)}
                  onPress={() => onChange(choice.port.id)}
                />
              </View>
            ))}
        </View>
      </NestedScrollView>
      {isUsageHidden ? <View style={styles.spacer} /> : <PortLegend choices={choices} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { maxHeight: MAX_GRID_HEIGHT, marginHorizontal: CARD_PADDING - CELL_GAP / 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { padding: CELL_GAP / 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 2,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  free: { borderColor: colors.border },
  patched: { borderColor: colors.controlBorder, backgroundColor: colors.neutralSurface },
  reserved: {
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  selected: { borderStyle: 'solid', borderColor: colors.accent, backgroundColor: colors.accent },
  legend: { columnGap: 12, rowGap: 2, padding: CARD_PADDING, paddingTop: 6 },
  spacer: { height: CARD_PADDING - CELL_GAP / 2 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1 },
}));
