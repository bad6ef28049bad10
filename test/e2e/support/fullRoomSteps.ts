import { buildInventory } from '../../../bench/sites/buildInventory';
import { formatExport } from '../../../dev/cliOutput';
import { createFullRoom, type FullRoom } from '../../support/fullRooms';
import type { AppDriver } from './AppDriver';
import { getDrawing, getViewport, pinchCanvas } from './canvasSteps';
import { importFile } from './csvSteps';

/** Each detail level shows the most at its smallest scale. */
const SAMPLED_SCALES = [0.1, 0.25, 0.49, 0.51, 1.49, 1.51, 3, 8];
/** Off centre, since the middle of ten racks is a gap. */
const PINCH_CENTRE = { x: 177, y: 440 };

export async function importFullRoom(app: AppDriver, room: FullRoom, roomName?: string) {
  await importFile(app, formatExport(buildInventory(createFullRoom(room, roomName))));
}

/** From Rooms, opens the canvas of `roomName`, which fits all racks. */
export async function openRoomCanvas(app: AppDriver, roomName: string) {
  await app.tapRows(roomName);
  await app.tapButton('View room canvas');
  await getViewport(app);
}

/** Imports `room` into an empty app and opens its canvas. */
export async function openFullRoom(app: AppDriver, room: FullRoom) {
  await app.openEmptyApp();
  await importFullRoom(app, room);
  await app.tapRows('HQ');
  await openRoomCanvas(app, 'Hall');
}

export async function pinchToScale(app: AppDriver, scale: number) {
  await pinchCanvas(app, scale / (await getViewport(app)).scale, PINCH_CENTRE);
  await getViewport(app);
}

/** Zooms from the fitted room to the largest scale, and returns the most SVG elements drawn. */
export async function findMaxElementCount(app: AppDriver) {
  const elements = getDrawing(app).locator('*');
  let maxCount = await elements.count();
  for (const scale of SAMPLED_SCALES) {
    await pinchToScale(app, scale);
    maxCount = Math.max(maxCount, await elements.count());
  }
  return maxCount;
}
