import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen, type ScreenProps } from '../navigation/Screen';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { FieldRow } from '../ui/Field';
import { ScrollContent } from '../ui/ScreenContent';
import { Column } from '../ui/Stacks';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  /** The result of `useCommandForm`. */
  readonly form: {
    readonly closeForm: () => void;
    readonly formState: { readonly errors: { readonly root?: { readonly message?: string } } };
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
  const bottomBar = (
    <>
      {!!formError && <Banner tone="error" title={formError} />}
      {/* Unlike ButtonRow, this wraps a long label, which leaves more room above the keyboard. */}
      <FieldRow>
        {secondaryAction}
        <Button label={saveLabel ?? t('common.save')} onPress={onSave} style={{ flexGrow: 1 }} />
      </FieldRow>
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
