import { writeFileSync } from 'node:fs';
import { listBundleSources } from '../listBundleSources';
import { collectLicenses } from './collectLicenses';

writeFileSync(
  'src/components/settings/licenses.json',
  `${JSON.stringify(collectLicenses(listBundleSources()))}\n`,
);
