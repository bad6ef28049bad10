import { accessDatabaseFile } from '../databaseFaults';
import { failRenderingAfterTap } from '../renderingFaults';
import type { CatalogueDriver } from './CatalogueDriver';

const SQLITE_HEADER_FIRST_BYTE = 0x53;

export async function visitFailures(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.tapRows('HQ');
  await failRenderingAfterTap(app.page);
  await app.tapRows('IDF 2');
  await app.visitState('Crash', 'settings.crash.title');

  await accessDatabaseFile(app.page, { offset: 0, bytes: [0] });
  await app.page.goto('/');
  await app.visitState('Database error', 'common.databaseError.title');
  await accessDatabaseFile(app.page, { offset: 0, bytes: [SQLITE_HEADER_FIRST_BYTE] });
}
