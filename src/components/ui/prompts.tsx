import type { ReactElement } from 'react';
import { i18n } from '../i18n/i18n';
import { Button, type ButtonVariant } from './Button';
import { RadioList } from './ChoiceRows';
import { type DialogText, showDialog } from './Dialog';
import type { Option } from './SegmentedControl';
import { Column } from './Stacks';

export function CancelButton({
  label,
  onPress,
}: {
  readonly label?: string;
  readonly onPress: () => void;
}): ReactElement {
  return (
    <Button
      variant="secondary"
      label={label ?? i18n.t('common.cancel')}
      onPress={() => onPress()}
    />
  );
}

interface Prompt extends DialogText {
  readonly cancelLabel?: string;
}

export interface PromptAction<Value> extends Option<Value> {
  readonly variant?: ButtonVariant;
}

/** Asks a question with one button for each action. Resolves with undefined on Cancel. */
export function chooseAction<Value>(
  prompt: Prompt,
  actions: readonly PromptAction<Value>[],
): Promise<Value | undefined> {
  return showDialog<Value>(prompt, (closeDialog) => (
    <Column gap={8}>
      {actions.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(value)} />
      ))}
      <CancelButton label={prompt.cancelLabel} onPress={closeDialog} />
    </Column>
  ));
}

export async function confirmDestructiveAction(prompt: Prompt, label: string): Promise<boolean> {
  return (await chooseAction(prompt, [{ value: true, label, variant: 'destructive' }])) ?? false;
}

/** Shows a list of options with `value` selected. Resolves with undefined on Cancel. */
export function selectOption<Value extends string>(
  title: string,
  options: readonly Option<Value>[],
  value: Value | undefined,
): Promise<Value | undefined> {
  return showDialog<Value>({ title }, (closeDialog) => (
    <>
      <RadioList label={title} options={options} value={value} onChange={closeDialog} />
      <CancelButton onPress={closeDialog} />
    </>
  ));
}
