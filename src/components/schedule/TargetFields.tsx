import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { HIERARCHY_RECORD_TYPES } from '../../store/csv/columns';
import { countRecords } from '../../store/model/inventory';
import { listPathRecords } from '../../store/model/paths';
import type { HierarchyTable } from '../../store/model/records';
import {
  listTargetLevels,
  type ScheduleDraft,
} from '../../store/patchSchedule/mapping/createScheduleDraft';
import type { ScheduleTarget } from '../../store/patchSchedule/mapping/scheduleFields';
import { useInventoryState } from '../../store/state/hooks';
import { LocationPicker } from '../picker/LocationPicker';
import { Caption, SectionHeading } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { showDialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Stacks';
import { TextBox } from '../ui/TextField';

interface TargetFieldsProps {
  readonly draft: ScheduleDraft;
  /** Receives only the levels that the user changed. */
  readonly onChange: (names: ScheduleTarget) => void;
}

function selectRecord(title: string, table: HierarchyTable): Promise<string | undefined> {
  return showDialog<string>({ title }, (closeDialog) => (
    <LocationPicker table={table} value={undefined} onChange={(id) => id && closeDialog(id)} />
  ));
}

/** A name, typed or picked from the stored records, for each level that the file lacks. */
export function TargetFields({ draft, onChange }: TargetFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const inventory = useInventoryState((state) => state.inventory);
  const levels = useMemo(() => listTargetLevels(draft), [draft]);
  if (levels.length === 0) return null;

  async function chooseRecord(title: string, table: HierarchyTable): Promise<void> {
    const recordId = await selectRecord(title, table);
    if (!recordId) return;
    const entries = listPathRecords(inventory, recordId).map(({ name }, depth) => [
      HIERARCHY_RECORD_TYPES[depth],
      name,
    ]);
    onChange(Object.fromEntries(entries));
  }

  const fields = levels.map((level) => {
    const label = t(level === 'switch' ? 'schedule.fields.switch' : `common.fields.${level}`);
    return (
      <Field key={level} label={label}>
        <Row>
          <Column isFlexible>
            <TextBox
              kind="name"
              label={label}
              placeholder={t(
                level === 'switch' ? 'schedule.target.noSwitch' : 'schedule.target.automatic',
              )}
              value={draft.target[level] ?? ''}
              onChangeText={(name) => onChange({ [level]: name })}
            />
          </Column>
          {level !== 'switch' && countRecords(inventory, `${level}s`) > 0 && (
            <TextButton
              label={t('schedule.target.choose')}
              accessibilityLabel={t('schedule.target.chooseLevel', { level: label })}
              onPress={() => chooseRecord(label, `${level}s`)}
            />
          )}
        </Row>
      </Field>
    );
  });
  return (
    <>
      <SectionHeading>{t('schedule.target.title')}</SectionHeading>
      <Card>
        {fields}
        <Caption>{t('schedule.target.hint')}</Caption>
      </Card>
    </>
  );
}
