import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LineError } from '../../store/csv/lineErrors';
import type { ImportPlan } from '../../store/csv/planImport';
import type { ImportChange } from '../../store/csv/planning/describeChanges';
import { AppText, SectionHeading } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { CARD_PADDING } from '../ui/Card';
import { CardList } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { createThemedStyles } from '../ui/theme';
import { ChangeRow } from './ChangeRow';
import { formatLineError } from './formatLineError';

const LIST_NAMES = ['errors', 'changes', 'missingCables'] as const;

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

interface PreviewListProps {
  readonly importPlan?: ImportPlan;
  readonly header: ReactNode;
}

/** Shows the errors, changes or missing cables of a plan, one virtualised list at a time. */
export function PreviewList({ importPlan, header }: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState<(typeof LIST_NAMES)[number]>();
  const options = LIST_NAMES.filter((name) => importPlan?.[name].length).map((value) => ({
    value,
    label: t(`csvImport.lists.${value}`),
  }));
  const option = options.find(({ value }) => value === selectedName) ?? options[0];
  const items = (option && importPlan?.[option.value]) ?? [];
  return (
    <CardList<LineError | ImportChange>
      items={items}
      keyExtractor={(_item, index) => String(index)}
      renderRow={(item, index) =>
        'error' in item ? (
          <ErrorRow lineError={item} errorCount={index === 0 ? items.length : undefined} />
        ) : (
          <ChangeRow change={item} />
        )
      }
      header={
        <>
          {header}
          {options.length > 1 && (
            <SegmentedControl
              label={t('csvImport.lists.label')}
              options={options}
              value={option?.value}
              onChange={setSelectedName}
            />
          )}
          {options.length === 1 && option?.value !== 'errors' && (
            <SectionHeading>{option?.label}</SectionHeading>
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
