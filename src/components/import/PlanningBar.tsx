import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OperationProgress } from '../progress/OperationProgress';
import { Button } from '../ui/Button';
import type { PlanningState } from './usePlanning';

interface PlanningBarProps {
  readonly planning: Omit<PlanningState, 'isCurrent'>;
  /** The main button. After a cancellation, "Check again" replaces it. */
  readonly children: ReactNode;
}

export function PlanningBar({ planning, children }: PlanningBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {planning.operation && <OperationProgress operation={planning.operation} />}
      {planning.isCancelled ? (
        <Button
          variant="secondary"
          label={t('csvImport.checkAgain')}
          onPress={planning.restartPlanning}
        />
      ) : (
        children
      )}
    </>
  );
}
