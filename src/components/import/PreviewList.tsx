import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LineError } from '../../store/csv/lineErrors';
import type { ImportPlan } from '../../store/csv/planImport';
import { AppText, SectionHeading } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { CARD_PADDING } from '../ui/Card';
import { CardList } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { createThemedStyles } from '../ui/theme';
import { ChangeRow } from './ChangeRow';
import { formatLineError } from './formatLineError';

const CHANGE_LIST_NAMES = ['changes', 'missingCables'] as const;

interface ErrorRowProps {
  readonly lineError: LineError;
  /** Given for the first row, which carries the heading of the card. */
  readonly errorCount?: number;
}

function ErrorRow({ lineError, errorCount }: ErrorRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {errorCount !== undefined && (
        <View style={styles.errorHeading}>
          <Banner tone="error" title={t('csvImport.errorCount', { count: errorCount })} />
        </View>
      )}
      <AppText size="small" style={styles.errorText}>
        {formatLineError(t, lineError)}
      </AppText>
    </>
  );
}

/** One of the lists of a preview. */
export interface PreviewSection {
  readonly label: string;
  readonly items: readonly unknown[];
  readonly renderRow: (index: number) => ReactNode;
}

export function createPreviewSection<Item>(
  label: string,
  items: readonly Item[] = [],
  renderItem: (item: Item, index: number) => ReactNode,
): PreviewSection {
  return { label, items, renderRow: (index) => renderItem(items[index] as Item, index) };
}

interface PreviewListProps {
  readonly importPlan?: ImportPlan;
  readonly sections?: readonly PreviewSection[];
  readonly header: ReactNode;
}

/** Shows the errors, `sections`, changes or missing cables, one virtualised list at a time. */
export function PreviewList({ importPlan, sections = [], header }: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const errorSection = createPreviewSection(
    t('csvImport.lists.errors'),
    importPlan?.errors,
    (error, index) => (
      <ErrorRow
        lineError={error}
        errorCount={index === 0 ? importPlan?.errors.length : undefined}
      />
    ),
  );
  const changeSections = CHANGE_LIST_NAMES.map((name) =>
    createPreviewSection(t(`csvImport.lists.${name}`), importPlan?.[name], (change) => (
      <ChangeRow change={change} />
    )),
  );
  const filledSections = [errorSection, ...sections, ...changeSections].filter(
    ({ items }) => items.length > 0,
  );
  const section = filledSections.find(({ label }) => label === selectedLabel) ?? filledSections[0];
  return (
    <CardList
      items={section?.items ?? []}
      keyExtractor={(_item, index) => String(index)}
      renderRow={(_item, index) => section?.renderRow(index)}
      header={
        <>
          {header}
          {filledSections.length > 1 && (
            <SegmentedControl
              label={t('csvImport.lists.label')}
              options={filledSections.map(({ label }) => ({ label, value: label }))}
              value={section?.label}
              onChange={setSelectedLabel}
            />
          )}
          {filledSections.length === 1 && section !== errorSection && (
            <SectionHeading>{section?.label}</SectionHeading>
          )}
        </>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  errorHeading: { backgroundColor: colors.errorSurface },
  errorText: { padding: CARD_PADDING },
}));
