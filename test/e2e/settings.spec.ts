import appConfig from '../../app.json';
import { LOCALES } from '../../src/components/i18n/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/components/i18n/languages';
import { expect, test } from './support/fixtures';

test('each language applies at once, and the last one survives a restart', async ({ app }) => {
  await app.openEmptyApp();
  await app.selectMenuItem('Sites', 'Settings');
  for (const language of LANGUAGES) {
    await app.tapRadio(LANGUAGE_NAMES[language]);
    await expect(app.getHeading(LOCALES[language].common.settings)).toBeVisible();
  }
  await app.page.reload();
  await expect(app.getHeading('設定')).toBeVisible();
  await expect(app.getRadio('日本語')).toBeChecked();
});

for (const [locale, systemLabel] of [
  ['fr-CA', 'Langue du système'],
  ['pt-BR', 'Follow the system'],
]) {
  test.describe(`with the system locale ${locale}`, () => {
    test.use({ locale });

    test('the language follows the system by default and on request', async ({ app }) => {
      await app.page.goto('/settings');
      await expect(app.getRadio(systemLabel)).toBeChecked();
      await app.tapRadio('Deutsch');
      await app.tapRadio('Systemsprache');
      await expect(app.getRadio(systemLabel)).toBeChecked();
    });
  });
}

test('a language that cannot be stored is reported and not applied', async ({ app }) => {
  await app.page.goto('/settings');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Injected failure of setItem', 'QuotaExceededError');
    };
  });
  await app.tapRadio('Deutsch');
  await expect(app.getText('Could not save')).toBeVisible();
  await expect(app.getRadio('Follow the system')).toBeChecked();
});

test('the length unit starts as metres and survives a restart', async ({ app }) => {
  await app.page.goto('/settings');
  await expect(app.getRadio('Metres (m)')).toBeChecked();
  await app.tapRadio('Feet (ft)');
  await expect(app.getRadio('Feet (ft)')).toBeChecked();
  await app.page.reload();
  await expect(app.getRadio('Feet (ft)')).toBeChecked();
});

test('About shows the version, the privacy statement and each license', async ({ app }) => {
  await app.page.goto('/settings');
  await expect(app.getText(`Version ${appConfig.expo.version}`)).toBeVisible();
  await app.tapRows('Privacy');
  await expect(app.getHeading('Backups on iPhone and iPad')).toBeVisible();
  await app.tapButton('Back');
  await app.tapRows('Open-source licences', '@expo-google-fonts/ibm-plex-sans');
  await expect(app.getText(/^Copyright © 2017 IBM Corp/)).toBeVisible();
  await expect(app.getText(/^SIL OPEN FONT LICENSE Version 1\.1/)).toBeVisible();
});
