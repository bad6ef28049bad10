import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Screen, type ScreenProps } from '../navigation/Screen';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '../ui/doubleTap';
import { FieldRow } from '../ui/Field';
import { ScrollContent } from '../ui/ScreenContent';
import { Column } from '../ui/Stacks';
import type { CommandForm } from './useCommandForm';

interface SaveBarProps<Values extends FieldValues, Parsed> {
  readonly form: CommandForm<Values, Parsed>;
  readonly onSave: () => unknown;
  readonly saveLabel?: string;
  /** A secondary button beside Save. */
  readonly secondaryAction?: ReactNode;
}

/** Has its own subscription to the form's state, so that a submit does not render every field. */
function SaveBar<Values extends FieldValues, Parsed>({
  form,
  onSave,
  saveLabel,
  secondaryAction,
}: SaveBarProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { errors, isDirty } = useFormState({ control: form.control });
  const formError = errors.root?.message;
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // Defaults can be valid, so the second tap of a double tap that opened the form would save them.
  const isSaveLocked = isOpening && !isDirty;
  return (
    <>
      {!!formError && <Banner tone="error" title={formError} />}
      <View style={isSaveLocked && styles.locked}>
        {/* Unlike ButtonRow, this wraps a long label, which leaves more room above the keyboard. */}
        <FieldRow>
          {secondaryAction}
          <Button label={saveLabel ?? t('common.save')} onPress={onSave} style={styles.save} />
        </FieldRow>
      </View>
    </>
  );
}

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  /** When given, the header has a Delete button. */
  readonly onDelete?: () => unknown;
  readonly scrollRef?: Ref<ScrollView>;
}

export function FormScreen<Values extends FieldValues, Parsed>({
  title,
  subtitle,
  onDelete,
  scrollRef,
  children,
  ...saveBarProps
}: FormScreenProps & SaveBarProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onClose={saveBarProps.form.closeForm}
      bottomBar={<SaveBar {...saveBarProps} />}
      headerActions={
        onDelete && (
          <IconButton icon={Trash} color="error" label={t('common.delete')} onPress={onDelete} />
        )
      }
    >
      <ScrollContent ref={scrollRef}>
        <Column gap={16}>{children}</Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'box-only' },
  save: { flexGrow: 1 },
});
