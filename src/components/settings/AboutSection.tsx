import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import { openScreen } from '../navigation/navigate';
import { RowGroup } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Logo } from '../ui/Logo';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('settings.about')}>
      <RowGroup>
        <ListRow
          leading={<Logo size={40} />}
          title={t('common.appName')}
          subtitle={t('settings.version', { version: appConfig.expo.version })}
        />
        <ListRow
          hasChevron
          leading={<Icon icon={ShieldCheck} />}
          title={t('settings.privacy.title')}
          titleFont="regular"
          onPress={() => openScreen('/settings/privacy')}
        />
        <ListRow
          hasChevron
          leading={<Icon icon={Scale} />}
          title={t('settings.licenses')}
          titleFont="regular"
          onPress={() => openScreen('/settings/licenses')}
        />
      </RowGroup>
    </Field>
  );
}
