import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTH_UNITS } from '../../store/model/settings';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';
import { reportWriteFailure } from '../changes/changeFeedback';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import { saveLanguageSetting, useLanguageState } from '../i18n/languageState';
import { Screen } from '../navigation/Screen';
import { RadioList } from '../ui/ChoiceRows';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stacks';
import { AboutSection } from './AboutSection';

function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const setting = useLanguageState((state) => state.setting);
  return (
    <Field label={t('settings.language')}>
      <RadioList
        label={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={setting}
        onChange={(value) => reportWriteFailure(saveLanguageSetting(value))}
      />
    </Field>
  );
}

function LengthUnitField(): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  return (
    <Field label={t('settings.lengthUnit')} hint={t('settings.lengthUnitHint')}>
      <SegmentedControl
        label={t('settings.lengthUnit')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={lengthUnit}
        onChange={(value) => reportWriteFailure(store.updateSettings({ lengthUnit: value }))}
      />
    </Field>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')}>
      <ScrollContent>
        <Column gap={20}>
          <LanguageField />
          <LengthUnitField />
          <AboutSection />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
