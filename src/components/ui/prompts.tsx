import { Button, type ButtonVariant } from './Button';
import { RadioList } from './ChoiceRows';
import { type DialogText, showDialog } from './Dialog';
import type { Option } from './SegmentedControl';
import { Column } from './Stacks';

export interface PromptAction<Value> extends Option<Value> {
  readonly variant?: ButtonVariant;
}

/** Asks a question with one button for each action. Resolves with undefined on Cancel. */
export function chooseAction<Value>(
  prompt: DialogText,
  actions: readonly PromptAction<Value>[],
): Promise<Value | undefined> {
  return showDialog<Value>(prompt, (closeDialog) => (
    <Column gap={8}>
      {actions.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(value)} />
      ))}
    </Column>
  ));
}

export async function confirmDestructiveAction(
  prompt: DialogText,
  label: string,
): Promise<boolean> {
  return (await chooseAction(prompt, [{ value: true, label, variant: 'destructive' }])) ?? false;
}

/** Shows a list of options with `value` selected. Resolves with undefined on Cancel. */
export function selectOption<Value extends string>(
  title: string,
  options: readonly Option<Value>[],
  value: Value | undefined,
): Promise<Value | undefined> {
  return showDialog<Value>({ title }, (closeDialog) => (
    <RadioList label={title} options={options} value={value} onChange={closeDialog} />
  ));
}
