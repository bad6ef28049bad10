import type { AppDriver } from './AppDriver';

/** From Sites, adds the building HQ and its room Closet, and opens that room. */
export async function addBuildingAndRoom(app: AppDriver) {
  await app.tapButton('Add building');
  await app.saveForm({ Name: 'HQ' });
  await app.tapRows('HQ');
  await app.tapButton('Add room');
  await app.saveForm({ Name: 'Closet' });
  await app.tapRows('Closet');
}

export async function createEmptyRoom(app: AppDriver) {
  await app.openEmptyApp();
  await addBuildingAndRoom(app);
}
