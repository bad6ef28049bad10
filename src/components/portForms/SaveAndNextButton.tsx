import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface SaveAndNextButtonProps {
  readonly hasNextPort: boolean;
  /** Whether "Save and next" opened this form. */
  readonly isContinuation: boolean;
  readonly onPress: () => unknown;
}

/** A continuation opens ready to save, so the second tap of a double tap must not reach it. */
export function SaveAndNextButton({
  hasNextPort,
  isContinuation,
  onPress,
}: SaveAndNextButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isThrottled, setIsThrottled] = useState(isContinuation);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Button
      variant="secondary"
      label={t('portForms.saveAndNext')}
      disabled={isThrottled || !hasNextPort}
      onPress={onPress}
    />
  );
}
