import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../navigation/Screen';
import { OperationProgress } from '../progress/OperationProgress';
import type { RunningOperation } from '../progress/useCancellableOperation';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScreenContent';
import { TextField } from '../ui/TextField';
import { useStepBack } from './useStepBack';

const VISIBLE_LINE_COUNT = 10;

interface PasteStepProps {
  readonly text: string;
  readonly operation?: RunningOperation;
  readonly onChangeText: (text: string) => void;
  readonly onContinue: () => unknown;
  readonly onBack: () => void;
}

/** The user pastes into a field, because reading the clipboard makes iOS ask for permission. */
export function PasteStep({
  text,
  operation,
  onChangeText,
  onContinue,
  onBack,
}: PasteStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  const bottomBar = (
    <>
      {operation && <OperationProgress operation={operation} />}
      <Button
        label={t('schedule.continue')}
        disabled={!!operation || !text.trim()}
        onPress={onContinue}
      />
    </>
  );
  return (
    <Screen title={t('schedule.paste.title')} bottomBar={bottomBar}>
      <ScrollContent>
        <TextField
          autoFocus
          kind="multiline"
          numberOfLines={VISIBLE_LINE_COUNT}
          autoCorrect={false}
          spellCheck={false}
          label={t('schedule.paste.subject')}
          hint={t('schedule.paste.hint')}
          value={text}
          onChangeText={onChangeText}
        />
      </ScrollContent>
    </Screen>
  );
}
