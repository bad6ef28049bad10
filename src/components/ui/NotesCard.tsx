import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { Column } from './Stacks';

export function NotesCard({ notes }: { readonly notes?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Card>
      <Column gap={2}>
        <Caption>{t('common.fields.notes')}</Caption>
        <AppText selectable>{notes}</AppText>
      </Column>
    </Card>
  );
}
