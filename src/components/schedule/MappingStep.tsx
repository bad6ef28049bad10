import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleRequest } from '../../store/patchSchedule/conversion/scheduleRequest';
import type { ScheduleDraft } from '../../store/patchSchedule/mapping/createScheduleDraft';
import type { ScheduleTarget } from '../../store/patchSchedule/mapping/scheduleFields';
import { suggestMapping } from '../../store/patchSchedule/mapping/suggestMapping';
import { planSchedule, type SchedulePlan } from '../../store/patchSchedule/planSchedule';
import { useInventoryState } from '../../store/state/hooks';
import { PlanningBar } from '../import/PlanningBar';
import { usePlanning } from '../import/usePlanning';
import { Screen } from '../navigation/Screen';
import { Caption, SectionHeading } from '../ui/AppText';
import { Button, TextButton } from '../ui/Button';
import { ScrollContent } from '../ui/ScreenContent';
import { Column, Row } from '../ui/Stacks';
import { CircuitPreviews } from './CircuitPreviews';
import { ColumnList } from './ColumnList';
import { TargetFields } from './TargetFields';

interface MappingStepProps {
  readonly draft: ScheduleDraft;
  readonly onChange: (draft: ScheduleDraft) => void;
  readonly onChangeTarget: (names: ScheduleTarget) => void;
  readonly onContinue: (plan: SchedulePlan) => void;
  /** The file, its sheet and its header row. */
  readonly children: ReactNode;
}

function useScheduleRequest({ table, mapping, target }: ScheduleDraft): ScheduleRequest {
  const { t } = useTranslation();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  return useMemo(() => {
    const names = Object.entries(target).map(([level, name]) => [level, name.trim() || undefined]);
    const defaultNames = {
      building: t('common.fields.building'),
      room: t('common.fields.room'),
      rack: t('common.fields.rack'),
      panel: t('common.fields.panel'),
      switch: t('schedule.fields.switch'),
    };
    return { table, mapping, target: Object.fromEntries(names), defaultNames, lengthUnit };
  }, [t, table, mapping, target, lengthUnit]);
}

export function MappingStep({
  draft,
  onChange,
  onChangeTarget,
  onContinue,
  children,
}: MappingStepProps): ReactElement {
  const { t } = useTranslation();
  const { finished, ...planning } = usePlanning(planSchedule, useScheduleRequest(draft));
  const { table, mapping } = draft;
  const bottomBar = (
    <PlanningBar planning={planning}>
      <Button
        label={t('schedule.continue')}
        disabled={!planning.isCurrent || !finished?.plan.importPlan}
        onPress={() => finished && onContinue(finished.plan)}
      />
    </PlanningBar>
  );
  return (
    <Screen title={t('common.importCsv')} subtitle={t('schedule.title')} bottomBar={bottomBar}>
      <ScrollContent>
        {children}
        <TargetFields draft={draft} onChange={onChangeTarget} />
        <SectionHeading>{t('schedule.preview.title')}</SectionHeading>
        {finished && (
          <CircuitPreviews
            plan={finished.plan}
            hasPortColumn={finished.request.mapping.fields.includes('port')}
          />
        )}
        {table.columns.length > 0 && <SectionHeading>{t('schedule.columns')}</SectionHeading>}
        {draft.isRemembered && (
          <Row>
            <Column isFlexible>
              <Caption>{t('schedule.rememberedMapping')}</Caption>
            </Column>
            <TextButton
              size="small"
              label={t('schedule.resetMapping')}
              onPress={() =>
                onChange({ ...draft, mapping: suggestMapping(table), isRemembered: false })
              }
            />
          </Row>
        )}
        <ColumnList
          table={table}
          mapping={mapping}
          onChange={(newMapping) => onChange({ ...draft, mapping: newMapping })}
        />
      </ScrollContent>
    </Screen>
  );
}
