import type { AppDriver } from './AppDriver';

/** From an empty app, adds the building HQ and its room Closet, and opens that room. */
export async function createEmptyRoom(app: AppDriver) {
  await app.openEmptyApp();
  await app.tapButton('Add building');
  await app.saveForm({ Name: 'HQ' });
  await app.tapRows('HQ');
  await app.tapButton('Add room');
  await app.saveForm({ Name: 'Closet' });
  await app.tapRows('Closet');
}
