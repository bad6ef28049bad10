import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Screen, type ScreenProps } from '../navigation/Screen';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { FieldRow } from '../ui/Field';
import { ScrollContent } from '../ui/ScreenContent';
import { Column } from '../ui/Stacks';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  /** The result of `useCommandForm`. */
  readonly form: {
    readonly closeForm: () => void;
    readonly formState: Pick<FormState<FieldValues>, 'errors' | 'isDirty'>;
  };
  readonly onSave: () => unknown;
  readonly saveLabel?: string;
  /** A secondary button beside Save. */
  readonly secondaryAction?: ReactNode;
  /** When given, the header has a Delete button. */
  readonly onDelete?: () => unknown;
  readonly scrollRef?: Ref<ScrollView>;
}

export function FormScreen({
  form,
  onSave,
  saveLabel,
  secondaryAction,
  onDelete,
  scrollRef,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const formError = form.formState.errors.root?.message;
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // Defaults can be valid, so the second tap of a double tap that opened the form would save them.
  const isSaveLocked = isOpening && !form.formState.isDirty;
  const bottomBar = (
    <>
      {!!formError && <Banner tone="error" title={formError} />}
      <View style={isSaveLocked && styles.locked}>
        {/* Unlike ButtonRow, this wraps a long label, which leaves more room above the keyboard. */}
        <FieldRow>
          {secondaryAction}
          <Button label={saveLabel ?? t('common.save')} onPress={onSave} style={{ flexGrow: 1 }} />
        </FieldRow>
      </View>
    </>
  );
  return (
    <Screen
      {...screenProps}
      onClose={form.closeForm}
      bottomBar={bottomBar}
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

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
