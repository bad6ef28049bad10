// Hermes has only these members of Intl.
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };

const { i18n } = jest.requireActual('../../../src/components/i18n/i18n');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 0, '0 rooms'],
  ['en', 1, '1 room'],
  ['fr', 0, '0 local'],
  ['de', 1200, '1.200 Räume'],
  ['fr-FR', 2_000_000, '2\u202f000\u202f000 locaux'],
])('selects the plural form in %s for a count of %d', (lng, count, expectedText) => {
  expect(i18n.t('common.counts.rooms', { lng, count })).toBe(expectedText);
});

test('creates one Intl.NumberFormat for any number of values', () => {
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  const texts = Array.from({ length: 100 }, (_, index) =>
    i18n.t('common.length.m', { lng: 'it', value: index / 3 }),
  );
  expect(texts[2]).toBe('0,67 m');
  expect(constructorSpy).toHaveBeenCalledTimes(1);
});
