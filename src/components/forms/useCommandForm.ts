import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, useNavigation } from 'expo-router';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodMiniType } from 'zod/mini';
import { assertRecordUnchanged, type RecordKey } from '../../store/commands/assertRecordUnchanged';
import type { Command } from '../../store/commands/planCommand';
import { getRecord } from '../../store/model/inventory';
import type { RuleViolation } from '../../store/model/validationErrors';
import { useInventorySnapshot, useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';
import { formatValidationError } from '../i18n/formatters';
import { navigateBack } from '../navigation/navigate';
import { type FormStatus, useLeaveGuard } from './useLeaveGuard';

interface CommandFormOptions<Values extends FieldValues, Parsed> {
  /** Converts field text to typed values. The rules themselves are in the store. */
  readonly schema: ZodMiniType<Parsed, Values>;
  readonly defaultValues: DefaultValues<Values>;
  /** Where closing the form leads after a deep link. */
  readonly parentHref: Href;
  /**
   * The record that a save replaces. A toast's Undo can change it under the open form, and the
   * form's outdated values are then rejected.
   */
  readonly recordKey?: RecordKey;
}

export interface CommandForm<Values extends FieldValues, Parsed> extends UseFormReturn<
  Values,
  unknown,
  Parsed
> {
  readonly closeForm: () => void;
  /** Closes the form from `onSaved`, without asking about its input. */
  readonly closeSavedForm: () => void;
  /**
   * Executes the command for the current values, unless a save is in progress. A violation appears
   * at the field of the same name, or else above Save. `createCommand` may ask a question
   * first, and returns undefined to cancel. On success the form closes, unless `onSaved` is given.
   */
  readonly submitForm: (
    createCommand: (values: Parsed) => Command | undefined | Promise<Command | undefined>,
    onSaved?: (values: Parsed) => void,
  ) => Promise<boolean>;
}

/** What the fields of a form use. Unlike the form, each keeps its identity, as `memo` requires. */
export type FieldMethods<Values extends FieldValues> = Pick<
  CommandForm<Values, Values>,
  'control' | 'setValue' | 'clearErrors'
>;

export function useCommandForm<Values extends FieldValues, Parsed extends FieldValues>({
  schema,
  defaultValues,
  parentHref,
  recordKey,
}: CommandFormOptions<Values, Parsed>): CommandForm<Values, Parsed> {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const initialRecord = useInventorySnapshot(
    (inventory) => recordKey && getRecord(inventory, recordKey.table, recordKey.id),
  );
  const statusRef = useRef<FormStatus>('editing');
  useLeaveGuard(form.formState.isDirty, () => statusRef.current);

  function closeForm(): void {
    if (navigation.isFocused()) navigateBack(parentHref);
  }

  function closeSavedForm(): void {
    statusRef.current = 'saved';
    closeForm();
  }

  function showViolations(violations: readonly RuleViolation[]): void {
    // In reverse, so that the first violation of a field wins and the first field gets the focus.
    for (const { field, error } of [...violations].reverse()) {
      const name = field in form.getValues() ? (field as Path<Values>) : 'root';
      form.setError(
        name,
        { type: error.code, message: formatValidationError(t, error) },
        { shouldFocus: true },
      );
    }
  }

  function executeCommand(command: Command): Promise<boolean> {
    const checkedCommand: Command = (builder) => {
      if (recordKey) assertRecordUnchanged(builder.inventory, recordKey, initialRecord);
      return command(builder);
    };
    return submitCommand(store, checkedCommand, showViolations);
  }

  const submitForm: CommandForm<Values, Parsed>['submitForm'] = async (createCommand, onSaved) => {
    if (statusRef.current !== 'editing') return false;
    statusRef.current = 'saving';
    let savedValues: Parsed | undefined;
    try {
      await form.handleSubmit(async (values) => {
        const command = await createCommand(values);
        if (command && (await executeCommand(command))) savedValues = values;
      })();
    } finally {
      statusRef.current = 'editing';
    }
    if (savedValues) (onSaved ?? closeSavedForm)(savedValues);
    return savedValues !== undefined;
  };

  return { ...form, closeForm, closeSavedForm, submitForm };
}
