import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Caption } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stacks';
import type { RunningOperation } from './useCancellableOperation';

/**
 * A progress bar with Cancel. Render it above the button that started the operation, not in its
 * position, where the second tap of a double tap would cancel.
 */
export function OperationProgress({
  operation,
}: {
  readonly operation: RunningOperation;
}): ReactElement {
  const { t } = useTranslation();
  const fraction = useStore(operation.progress);
  return (
    <Row gap={16}>
      <Column isFlexible>
        <Caption aria-hidden>{operation.label}</Caption>
        <ProgressBar label={operation.label} fraction={fraction} />
      </Column>
      <TextButton label={t('common.cancel')} onPress={() => operation.controller.abort()} />
    </Row>
  );
}
