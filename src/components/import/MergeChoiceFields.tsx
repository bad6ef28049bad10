import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../store/csv/planImport';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ChoiceRow, RadioList } from '../ui/ChoiceRows';

const NEWER_RECORD_CHOICES = ['useFile', 'keepNewer'] as const;

export interface MergeChoices {
  /** Undefined until the user has chosen. */
  readonly newerRecordChoice?: (typeof NEWER_RECORD_CHOICES)[number];
  readonly removesMissingCables: boolean;
}

interface MergeChoiceFieldsProps {
  readonly importPlan: ImportPlan;
  readonly choices: MergeChoices;
  readonly onChange: (choices: MergeChoices) => void;
}

/** Asks about stored records that are newer than the file, and about cables that it lacks. */
export function MergeChoiceFields({
  importPlan,
  choices,
  onChange,
}: MergeChoiceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { newerRecordCount, missingCables } = importPlan;
  const newerTitle = t('csvImport.newer.title', { count: newerRecordCount });
  return (
    <>
      {newerRecordCount > 0 && (
        <>
          <Banner tone="warning" title={newerTitle} message={t('csvImport.newer.message')} />
          <RadioList
            label={newerTitle}
            options={NEWER_RECORD_CHOICES.map((value) => ({
              value,
              label: t(`csvImport.newer.${value}`),
            }))}
            value={choices.newerRecordChoice}
            onChange={(newerRecordChoice) => onChange({ ...choices, newerRecordChoice })}
          />
        </>
      )}
      {missingCables.length > 0 && (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title={t('csvImport.missingCables.remove', { count: missingCables.length })}
            subtitle={t('csvImport.missingCables.hint')}
            isChecked={choices.removesMissingCables}
            onPress={() =>
              onChange({ ...choices, removesMissingCables: !choices.removesMissingCables })
            }
          />
        </RowGroup>
      )}
    </>
  );
}
