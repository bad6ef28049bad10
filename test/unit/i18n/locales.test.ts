import { readdirSync, readFileSync } from 'node:fs';
import { i18n, LOCALES } from '../../../src/components/i18n/i18n';
import { LANGUAGES } from '../../../src/components/i18n/languages';
import { getMessages, PLURAL_SUFFIX } from '../../support/localeMessages';

const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}|\$t\(.*?\)/g))].sort();
const englishMessages = getMessages('en');

test('every language has a locale', () => {
  expect(Object.keys(LOCALES)).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)('locale %s', (language) => {
  const messages = getMessages(language);

  test('has the English keys, in its own plural forms', () => {
    // The `many` forms are copied from `other` when the locales load.
    const categories = new Intl.PluralRules(language)
      .resolvedOptions()
      .pluralCategories.filter((category) => category !== 'many');
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders and formats, and no empty text', () => {
    for (const [key, text] of messages) {
      expect([key, listPlaceholders(text)]).toEqual([
        key,
        listPlaceholders(englishMessages.get(key) ?? ''),
      ]);
      expect([key, text.trim()]).not.toEqual([key, '']);
    }
  });

  test.each([0, 1, 2, 500_000, 1_000_000])('translates a count of %d', (count) => {
    const details = i18n.t('common.counts.ports', { lng: language, count, returnDetails: true });
    expect(details.usedLng).toBe(language);
    expect(details.res).toContain(count.toLocaleString(language));
  });
});

test('a missing string falls back to English', () => {
  const partialI18n = i18n.cloneInstance({ forkResourceStore: true, lng: 'de' });
  partialI18n.removeResourceBundle('de', 'translation');
  partialI18n.addResource('de', 'translation', 'common.save', 'Speichern');
  expect(partialI18n.t('common.save')).toBe('Speichern');
  expect(partialI18n.t('common.cancel')).toBe('Cancel');
  expect(partialI18n.t('common.counts.rooms', { count: 2 })).toBe('2 rooms');
});

test('every English key is used', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const sourceWords = new Set(source.match(/\w+/g));
  // A substitution in a key, as in `sites.${table}.add`, matches any word of the source.
  const keyPatterns = [...source.matchAll(/['`](\w+\.(?:[\w.]|\${.*?})+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\${.*?}/g, '(\\w+)')}$`),
  );
  const isUsed = (key: string) =>
    keyPatterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((word) => sourceWords.has(word)),
    );
  const keys = [...englishMessages.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  // Commands join two words to name a change, as in `addRack`.
  expect(keys.filter((key) => !key.startsWith('changes.') && !isUsed(key))).toEqual([]);
  expect(isUsed('common.unusedKey')).toBe(false);
});
