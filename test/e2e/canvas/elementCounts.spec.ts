import { DENSE_RACK, TEN_RACKS } from '../../support/fullRooms';
import { getCanvasText } from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { findMaxElementCount, openFullRoom } from '../support/fullRoomSteps';

for (const room of [TEN_RACKS, DENSE_RACK]) {
  const { rackCount, heightRU, portCount, maxElementCount } = room;
  test(`${rackCount} × ${heightRU} × ${portCount} ports take at most ${maxElementCount} SVG elements`, async ({
    app,
  }) => {
    await openFullRoom(app, room);
    expect(await findMaxElementCount(app)).toBeLessThanOrEqual(maxElementCount);
    await expect(getCanvasText(app, /^C\d+ C\d+/).first()).toBeAttached();
  });
}
