import { expect, test } from '@playwright/test';
import { collectLicenses } from '../../dev/licenses/collectLicenses';
import { listBundleSources } from '../../dev/listBundleSources';
import licenseCatalog from '../../src/components/settings/licenses.json';

test('the production bundles hold only the production entry, src and packages', () => {
  const sources = listBundleSources();
  expect(sources).toContain('src/store/services/deviceServices.ts');
  const otherSources = sources.filter((source) => !/^(src|node_modules)\//.test(source));
  expect(otherSources.sort()).toEqual(['app.json', 'index.ts']);
});

test('the license catalog matches the production bundles', () => {
  const expectedCatalog = collectLicenses(listBundleSources());
  const listNames = ({ packages }) => packages.map(({ name }) => name);
  const message = 'licenses.json is out of date; run `npm run licenses`';
  expect(listNames(licenseCatalog), message).toEqual(listNames(expectedCatalog));
  expect(licenseCatalog, message).toEqual(expectedCatalog);
});
