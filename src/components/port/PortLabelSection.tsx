import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Port } from '../../store/model/records';
import { getPortLabelFormHref } from '../navigation/routes';
import { AppText, Caption } from '../ui/AppText';
import { PortSection } from './PortSection';

export function PortLabelSection({ port }: { readonly port: Port }): ReactElement {
  const { t } = useTranslation();
  const action = port.label ? 'edit' : 'add';
  return (
    <PortSection
      icon={Tag}
      title={t('common.fields.label')}
      action={action}
      actionLabel={t(`port.${action}.label`)}
      formHref={getPortLabelFormHref(port.id)}
    >
      {port.label ? (
        <AppText selectable font="mono">
          {port.label}
        </AppText>
      ) : (
        <Caption>{t('port.noLabel')}</Caption>
      )}
    </PortSection>
  );
}
