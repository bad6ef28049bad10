import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../navigation/Screen';
import { AppText, SectionHeading } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ScrollContent } from '../ui/ScreenContent';

const SECTIONS = ['records', 'files', 'ios', 'android'] as const;

/** docs/privacy.md gives the basis of each statement. Change both together. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} parentHref="/settings">
      <ScrollContent>
        <Banner
          tone="accent"
          icon={ShieldCheck}
          title={t('settings.privacy.summary.title')}
          message={t('settings.privacy.summary.text')}
        />
        {SECTIONS.map((section) => (
          // Focusable, so that a keyboard can scroll to it.
          <Card key={section} tabIndex={0}>
            <SectionHeading size="body" color="text">
              {t(`settings.privacy.${section}.title`)}
            </SectionHeading>
            <AppText>{t(`settings.privacy.${section}.text`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
