import type { BrowserContext } from '@playwright/test';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { prepareSite } from '../../../bench/jobs/prepareSite';
import { AppDriver } from '../support/AppDriver';
import { exportCsv, importFile, previewFile } from '../support/csvSteps';
import { injectScriptFault, watchNextTransaction } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

const POINT_COUNT = 20;
/** This many of the points follow the start of COMMIT. */
const COMMIT_POINT_COUNT = 6;
const MAX_CLOSE_DELAY_MS = 40;

const createSiteCsv = (shape, seed) => prepareSite({ portCount: 7500, shape, seed }).csvBytes;

const OPERATIONS = {
  'Replace all': async (app: AppDriver, replacementCsv: Buffer) => {
    await previewFile(app, replacementCsv, { mode: 'Replace all' });
    await app.tapButton('Import');
    await app.tapDialogButton('Replace all');
  },
  delete: async (app: AppDriver) => {
    await app.selectMenuItem('Building 1', 'Delete building');
    await app.tapDialogButton('Delete');
  },
};

async function openApp(context: BrowserContext) {
  const app = new AppDriver(await context.newPage());
  await app.openEmptyApp();
  return app;
}

for (const [name, startOperation] of Object.entries(OPERATIONS)) {
  test(`closing the page at ${POINT_COUNT} points of a large ${name} leaves the state before or after`, async ({
    context,
  }) => {
    test.setTimeout(900_000);
    const random = mersenne(20270107);
    const replacementCsv = createSiteCsv('cjkText', 2);
    const csvBefore = createSiteCsv('campus', 1).toString();
    let app = await openApp(context);
    await importFile(app, csvBefore);
    await app.openEmptyApp();
    const waitForCommit = await watchNextTransaction(app.page);
    await startOperation(app, replacementCsv);
    const statementCount = await waitForCommit();
    await expect(app.getButton('Undo')).toBeVisible();
    await app.openEmptyApp();
    const stateNames = new Map([
      [csvBefore, 'before'],
      [await exportCsv(app), 'after'],
    ]);
    expect(stateNames.size).toBe(2);

    const states = ['after'];
    for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex++) {
      if (states.at(-1) === 'after') await importFile(app, csvBefore, { mode: 'Replace all' });
      // A small cache makes SQLite overwrite pages of the file before COMMIT.
      const replacement = 'PRAGMA cache_size = 20; BEGIN IMMEDIATE';
      await injectScriptFault(app.page, { script: 'BEGIN IMMEDIATE', replacement });
      const fraction = (pointIndex + uniformFloat64(random)) / (POINT_COUNT - COMMIT_POINT_COUNT);
      const waitForPoint = await watchNextTransaction(
        app.page,
        Math.ceil(fraction * statementCount),
      );
      await startOperation(app, replacementCsv);
      await waitForPoint();
      await app.page.waitForTimeout(uniformFloat64(random) * MAX_CLOSE_DELAY_MS);
      await app.page.close();

      app = await openApp(context);
      states.push(stateNames.get(await exportCsv(app)) ?? `mixed at pointIndex ${pointIndex}`);
      expect(['before', 'after']).toContain(states.at(-1));
    }
    expect(states).toContain('before');
  });
}
