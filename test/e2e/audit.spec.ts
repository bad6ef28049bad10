import { TestSite } from '../support/TestSite';
import { buildTopology } from '../support/topology';
import { expect, test } from './support/fixtures';
import { importSite } from './support/topologySteps';

test('the sample site has no findings', async ({ app }) => {
  await app.openSampleSite();
  await expect(app.getRow('Check records')).toContainText('No problems');
  await app.tapRows('Check records');
  await expect(app.getHeading('No problems found')).toBeVisible();
});

test('each finding explains itself and opens its port, and a correction updates the count', async ({
  app,
}) => {
  const site = new TestSite();
  site.addPanel('F', { type: 'fibre' });
  const topology =
    'A-1 d:B-1, B-1 s:C-1, A-2 d:Bx-2, A-3=B-3, B-3 d:A-3, SW-4=B-4, A-4 s:SW@4, A-5=F-5';
  await importSite(app, buildTopology(topology, site));
  await expect(app.getRow('Check records')).toContainText('5 to review');
  await app.tapRows('Check records');
  for (const [title, message] of Object.entries({
    'B-1': 'Cables from C-1, A-1 each claim the source side of this port.',
    'A-2': 'No port matches “Bx-2”.',
    'A-3': 'The path runs through B-3 and returns to this port.',
    'A-4': 'This circuit ends on SW 4, and so does a separate one, recorded at SW-4.',
    'A-5': 'is linked to fibre at F-5.',
  })) {
    await expect(app.getRow(title)).toContainText(message);
  }

  await app.tapRows('A-2');
  await app.tapButton('Edit destination termination');
  await app.saveForm({ Panel: 'B' });
  await app.tapButton('Back');
  await expect(app.getText('4 to review')).toBeVisible();
  await expect(app.getRow('A-2')).toBeHidden();
  await app.tapButton('Back');
  await expect(app.getRow('Check records')).toContainText('4 to review');
});
