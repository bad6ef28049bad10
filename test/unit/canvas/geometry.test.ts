import * as fc from 'fast-check';
import { buildInventory } from '../../../bench/sites/buildInventory';
import { type PanelOptions, SiteWriter } from '../../../dev/sample/SiteWriter';
import {
  getPortGrid,
  NAME_STRIP_HEIGHT,
} from '../../../src/components/canvas/geometry/portGeometry';
import { getSlotRect } from '../../../src/components/canvas/geometry/rackGeometry';
import {
  containsPoint,
  getBottom,
  getCentre,
  getRight,
  intersectsRect,
  type Point,
} from '../../../src/components/canvas/geometry/rect';
import { findPanelRect, findPortRect } from '../../../src/components/canvas/geometry/roomGeometry';
import { hitTestScene } from '../../../src/components/canvas/scene/hitTestScene';
import type { RoomView } from '../../../src/components/canvas/scene/sceneContext';
import { alignViewport } from '../../../src/components/canvas/viewport/viewport';
import { saveRecord } from '../../../src/store/commands/hierarchy';
import { PANEL_ROLES } from '../../../src/store/model/records';
import { createRoomView } from '../../support/roomViews';
import { TestSite } from '../../support/TestSite';

/** Racks of 1 and 60 RU alternate, and the last one holds the panel. */
function createPanelView(
  options: PanelOptions,
  { rackCount = 2, ruPosition = 20, scale = 1 } = {},
) {
  const inventory = buildInventory((builder) => {
    const writer = new SiteWriter(builder);
    const room = writer.addRoom(writer.addBuilding('HQ'), 'Room');
    const racks = Array.from({ length: rackCount }, (_, index) =>
      writer.addRack(room, `R${index + 1}`, (rackCount - index) % 2 ? 60 : 1),
    );
    writer.addPanel(racks[rackCount - 1]!, 'A', ruPosition, options);
    return { action: 'importMerge', subject: 'Room' };
  });
  const view = createRoomView(inventory, scale);
  return {
    view,
    panelRect: findPanelRect(inventory, view.geometry, inventory.panels.listValues()[0]!.id)!,
    portRects: inventory.ports
      .listValues()
      .map(({ id }) => findPortRect(inventory, view.geometry, id)!),
  };
}

function hitTestRoomPoint(view: RoomView, roomPoint: Point) {
  const screenPoint = { x: 123, y: 456 };
  return hitTestScene(
    { ...view, viewport: alignViewport(roomPoint, screenPoint, view.viewport.scale) },
    screenPoint,
  );
}

function expectValidPorts({ view, panelRect, portRects }: ReturnType<typeof createPanelView>) {
  const results = portRects.map((rect) => {
    const hit = hitTestRoomPoint(view, getCentre(rect));
    return {
      isInside:
        containsPoint(panelRect, rect) &&
        containsPoint(panelRect, { x: getRight(rect), y: getBottom(rect) }),
      overlapCount: portRects.filter((other) => other !== rect && intersectsRect(rect, other))
        .length,
      hitPortNumber: hit?.kind === 'port' && hit.portNumber,
    };
  });
  expect(results).toEqual(
    portRects.map((_, index) => ({ isInside: true, overlapCount: 0, hitPortNumber: index + 1 })),
  );
}

describe('every port lies inside its panel, overlaps no other and is hit at its centre', () => {
  test.each([1, 6, 12, 16, 24, 48, 50, 96, 144])(
    'with %i ports in 1, 2, 4 and 10 RU',
    (portCount) => {
      for (const ruSize of [1, 2, 4, 10]) {
        for (const role of PANEL_ROLES)
          expectValidPorts(createPanelView({ portCount, ruSize, role }));
      }
    },
  );

  test('for any panel, position and scale', () => {
    const panels = fc.record({
      portCount: fc.integer({ min: 1, max: 144 }),
      ruSize: fc.integer({ min: 1, max: 10 }),
      role: fc.constantFrom(...PANEL_ROLES),
    });
    const placements = fc.record({
      rackCount: fc.integer({ min: 1, max: 40 }),
      ruPosition: fc.integer({ min: 1, max: 51 }),
      scale: fc.double({ min: 0.5, max: 8, noNaN: true }),
    });
    fc.assert(
      fc.property(panels, placements, (panel, placement) =>
        expectValidPorts(createPanelView(panel, placement)),
      ),
      { seed: 3, numRuns: 300 },
    );
  });
});

test.each([
  [24, 1, 1, 24],
  [48, 1, 2, 24],
  [50, 1, 2, 25],
  [50, 2, 3, 24],
  [144, 1, 3, 48],
  [144, 4, 6, 24],
])('%i ports in %i RU make %i rows of %i', (portCount, ruSize, rowCount, columnCount) => {
  expect(getPortGrid({ portCount, ruSize, role: 'patchPanel' })).toMatchObject({
    rowCount,
    columnCount,
  });
});

test('two-row equipment numbers odd over even, and a patch panel row by row', () => {
  const [firstSwitchPort, secondSwitchPort] = createPanelView({
    portCount: 48,
    role: 'equipment',
  }).portRects;
  expect(secondSwitchPort!.x).toBe(firstSwitchPort!.x);
  expect(secondSwitchPort!.y).toBeGreaterThan(firstSwitchPort!.y);
  const [firstPort, secondPort] = createPanelView({ portCount: 48 }).portRects;
  expect(secondPort!.y).toBe(firstPort!.y);
});

test('racks stand on one floor in natural name order, 64 units apart', () => {
  const { racks } = createPanelView({}, { rackCount: 11 }).view.geometry;
  expect(racks.map(({ rack, rect }) => [rack.name, rect.x, rect.width, getBottom(rect)])).toEqual(
    racks.map((_, index) => [`R${index + 1}`, index * 720, 656, 0]),
  );
});

test('the room geometry is reused until a commit changes a rack', () => {
  const site = new TestSite();
  const { rack } = site.addPanel('A');
  const { geometry } = createRoomView(site.inventory, 1);
  site.addPatchCable('A-1', 'B-1');
  expect(createRoomView(site.inventory, 1).geometry).toBe(geometry);
  site.applyCommand((builder) => saveRecord(builder, 'racks', { ...rack, heightRU: 47 }));
  expect(createRoomView(site.inventory, 1).geometry.racks[0]!.rack.heightRU).toBe(47);
});

describe('hitTestScene', () => {
  test('returns a port from scale 0.5, and its panel below that', () => {
    const kinds = [0.4999, 0.5].map((scale) => {
      const { view, portRects } = createPanelView({}, { scale });
      return hitTestRoomPoint(view, getCentre(portRects[0]!))?.kind;
    });
    expect(kinds).toEqual(['panel', 'port']);
  });

  test('returns the nearest port beside one, and the panel on its name strip or far from ports', () => {
    const { view, panelRect, portRects } = createPanelView({ portCount: 6 }, { scale: 0.56 });
    const portRect = portRects[2]!;
    expect(
      hitTestRoomPoint(view, { x: getRight(portRect) + 1, y: getBottom(portRect) + 10 }),
    ).toMatchObject({ portNumber: 3 });
    expect(
      hitTestRoomPoint(view, { x: portRect.x, y: panelRect.y + NAME_STRIP_HEIGHT - 1 })?.kind,
    ).toBe('panel');
    expect(hitTestRoomPoint(view, getCentre(panelRect))?.kind).toBe('panel');
  });

  test('returns an empty RU, and nothing between racks or above a short one', () => {
    const { view } = createPanelView({});
    const getSlotCentre = (rackIndex: number, ruPosition: number) =>
      getCentre(getSlotRect(view.geometry.racks[rackIndex]!.rect, { ruPosition, ruSize: 1 }));
    expect(hitTestRoomPoint(view, getSlotCentre(0, 1))).toMatchObject({
      kind: 'emptyRU',
      ruPosition: 1,
    });
    expect(hitTestRoomPoint(view, getSlotCentre(1, 60))).toMatchObject({
      kind: 'emptyRU',
      ruPosition: 60,
    });
    expect(hitTestRoomPoint(view, getSlotCentre(0, 20))).toBeUndefined();
    expect(hitTestRoomPoint(view, { x: 688, y: -30 })).toBeUndefined();
    expect(hitTestRoomPoint(view, { x: -10, y: -30 })).toBeUndefined();
  });
});
