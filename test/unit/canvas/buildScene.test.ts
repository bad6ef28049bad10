import { buildInventory } from '../../../bench/sites/buildInventory';
import { intersectsRect } from '../../../src/components/canvas/geometry/rect';
import { findPanelRect, findPortRect } from '../../../src/components/canvas/geometry/roomGeometry';
import { buildScene, type Scene } from '../../../src/components/canvas/scene/buildScene';
import { measureText, truncateText } from '../../../src/components/canvas/scene/textMetrics';
import {
  findFocusedRack,
  listLocationTags,
} from '../../../src/components/canvas/scene/viewLocation';
import { getFitViewport } from '../../../src/components/canvas/viewport/targetViewports';
import { getVisibleRect, panViewport } from '../../../src/components/canvas/viewport/viewport';
import { MAP_NAMES } from '../../../src/store/model/inventory';
import { parsePortId } from '../../../src/store/model/records';
import { createFullRoom, DENSE_RACK, TEN_RACKS } from '../../support/fullRooms';
import { createRoomView, PHONE_CANVAS_SIZE } from '../../support/roomViews';
import { TestSite } from '../../support/TestSite';

function countShapes({ paths }: Scene, keyPattern: RegExp) {
  return Object.fromEntries(
    paths
      .filter(({ key }) => keyPattern.test(key))
      .map(({ key, pathData }) => [key, pathData.match(/M/g)!.length]),
  );
}

function listWords({ texts }: Scene, keyPattern: RegExp) {
  return texts.filter(({ key }) => keyPattern.test(key)).flatMap(({ text }) => text.split(' '));
}

test.each([
  { scale: 0.4999, ports: {}, numbers: [] },
  { scale: 0.5, ports: { 'port-empty-copper': 3 }, numbers: [] },
  { scale: 1.5, ports: { 'port-empty-copper': 3 }, numbers: [] },
  { scale: 1.5001, ports: { 'port-empty-copper': 3 }, numbers: ['1', '2', '3'] },
])('draws the detail level of scale $scale', ({ scale, ports, numbers }) => {
  const site = new TestSite();
  site.addPanel('A', { portCount: 3 });
  const scene = buildScene(createRoomView(site.inventory, scale));
  expect(listWords(scene, /:name$/)).toEqual(['R1', 'A']);
  expect(countShapes(scene, /^port/)).toEqual(ports);
  expect(listWords(scene, /:numbers/)).toEqual(numbers);
});

test('fills patched ports by colour or tint, and marks reserved ports without filling them', () => {
  const site = new TestSite();
  site.addPanel('A', { portCount: 6 });
  site.addPanel('F', { portCount: 2, type: 'fibre' });
  site
    .addPatchCable('A-1', 'A-2', { colour: 'blue' })
    .addPatchCable('A-3', 'F-1', { colour: 'mauve', status: 'plannedRemoval' })
    .addPatchCable('A-1', 'A-4', { colour: 'red', status: 'planned' });
  expect(countShapes(buildScene(createRoomView(site.inventory, 1)), /^(port|reserved)/)).toEqual({
    'port-patched-blue': 2,
    'port-patched-copper': 1,
    'port-patched-fibre': 1,
    'port-reserved': 1,
    'port-empty-copper': 2,
    'port-empty-fibre': 1,
    'reserved-marker': 2,
  });
});

test('labels a port with its service, or else its cable ID, or else its own label', () => {
  const site = new TestSite()
    .addPatchCable('A-1', undefined, { externalLabel: 'ISP', cableId: 'P-1' })
    .addTermination('A-1', 'destination', { service: 'Voice' })
    .addTermination('A-2', 'destination', { cableId: 'C-2' })
    .labelPort('A-2', 'L2')
    .labelPort('A-3', 'L3')
    .addPatchCable('A-4', 'A-5', { status: 'planned', service: 'Data' });
  expect(listWords(buildScene(createRoomView(site.inventory, 2)), /:labels/)).toEqual([
    'Voice',
    'C-2',
    'L3',
  ]);
});

test('gives a row one x for each code unit, and keeps text that needs shaping out of it', () => {
  const site = new TestSite();
  ['Tür \n 1', '监控', '📷', 'صوت'].forEach((service, index) =>
    site.addTermination(`A-${index + 1}`, 'source', { service }),
  );
  const labels = buildScene(createRoomView(site.inventory, 2)).texts.filter(({ key }) =>
    key.includes(':labels'),
  );
  expect(labels.map(({ text, x }) => [text, x.split(' ').length])).toEqual([
    ['📷', 1],
    ['صوت', 1],
    ['Tür 1 监控', 8],
  ]);
});

test.each(['Größenänderung', 'W', '配线架', 'パッチパネル'])(
  'cuts a 60-character name made of %s to its panel and rack',
  (word) => {
    const name = word.repeat(60).slice(0, 60);
    const site = new TestSite();
    site.addPanel(name, { rack: name });
    const names = buildScene(createRoomView(site.inventory, 0.3)).texts.filter(({ key }) =>
      key.endsWith(':name'),
    );
    expect(names).toHaveLength(2);
    for (const { text, font, fontSize } of names) {
      expect(text).toBe(`${name.slice(0, text.length - 1)}…`);
      expect(measureText(text, font) * fontSize).toBeLessThanOrEqual(656 * 0.3);
    }
  },
);

test('truncateText counts a CJK character as one em and keeps surrogate pairs whole', () => {
  expect(truncateText('配线架一', 'regular', 4)).toBe('配线架一');
  expect(truncateText('配线架一二', 'regular', 4)).toBe('配线架…');
  expect(truncateText('𠮷𠮷𠮷', 'regular', 2.5)).toBe('𠮷…');
});

test('measureText counts a CJK character as one em in the monospaced font too', () => {
  expect(measureText('iÜ', 'mono')).toBeCloseTo(1.2);
  expect(measureText('配线', 'mono')).toBe(2);
});

test('dense ports in the margin have no text while their labels are illegible', () => {
  const site = new TestSite();
  site.addPanel('A', { portCount: 144 });
  const [illegibleCount, legibleCount] = [1.6, 3].map((scale) => {
    const scene = buildScene(createRoomView(site.inventory, scale));
    return countShapes(scene, /^port/)['port-empty-copper']! - listWords(scene, /:numbers/).length;
  });
  expect(illegibleCount).toBeGreaterThan(0);
  expect(legibleCount).toBe(0);
});

test("outlines the selected port and its circuit's ports in the room, and draws their cable", () => {
  const site = new TestSite().addPatchCable('A-3', 'B-7', { colour: 'blue' });
  site.addPanel('C');
  site.addPanel('D', { room: 'Other room' });
  site.addTermination('B-7', 'destination', { panel: 'C', port: '1' }).addPatchCable('C-1', 'D-1');
  const portId = site.getPortId('A-3');
  const selection = { panelId: parsePortId(portId).panelId, portId };
  const scene = buildScene({ ...createRoomView(site.inventory, 0.56), selection });
  expect(countShapes(scene, /^(selected|circuit|cable)/)).toEqual({
    selected: 1,
    circuit: 2,
    'cable-casing': 1,
    'cable-blue': 1,
  });
});

test('ignores a selection whose port no longer exists', () => {
  const site = new TestSite();
  const panelId = site.addPanel('A').panel.id;
  const selection = { panelId, portId: site.getPortId('A-25') };
  expect(
    countShapes(buildScene({ ...createRoomView(site.inventory, 1), selection }), /selected/),
  ).toEqual({});
});

describe('when zoomed in', () => {
  const site = new TestSite();
  site.addPanel('A', { ruSize: 4, portCount: 96 });
  site.addPanel('B', { rack: 'R2' });
  function createPannedView(scale: number, deltaX: number, deltaY: number) {
    const view = createRoomView(site.inventory, scale);
    return { ...view, viewport: panViewport(view.viewport, deltaX, deltaY) };
  }

  test('a panel name stays at the left edge with its RU, and the rack is focused', () => {
    const view = createPannedView(3, -900, 0);
    const { texts, viewBox } = buildScene(view);
    expect(
      Number(texts.find(({ text }) => text === 'A')!.x) - viewBox.x - view.margin.x,
    ).toBeCloseTo(8);
    expect(texts.map(({ text }) => text)).toContain('RU 39–42');
    expect(findFocusedRack(view)?.name).toBe('R1');
    expect(listLocationTags(view)).toEqual([]);
  });

  test('a tag names the panel whose name strip is above the view', () => {
    expect(listLocationTags(createPannedView(3, -900, -300))).toMatchObject([
      { panel: { name: 'A' } },
    ]);
  });

  test('tags name two racks whose captions are above the view', () => {
    const view = createPannedView(1, -500, -900);
    expect(findFocusedRack(view)).toBeUndefined();
    expect(listLocationTags(view).map(({ rack }) => rack.name)).toEqual(['R1', 'R2']);
  });
});

describe.each([TEN_RACKS, DENSE_RACK])('$rackCount × $heightRU × $portCount ports', (room) => {
  const inventory = buildInventory(createFullRoom(room));
  const { geometry } = createRoomView(inventory, 1);
  const fitScale = getFitViewport(geometry.bounds, PHONE_CANVAS_SIZE).scale;

  test(`need at most ${room.maxElementCount} elements at any scale, with every panel named`, () => {
    for (let scale = fitScale; scale <= 8; scale *= 1.05) {
      const view = createRoomView(inventory, scale, 'centre');
      const visibleRect = getVisibleRect(view.viewport, view.size);
      const scene = buildScene(view);
      expect(scene.paths.length + scene.texts.length).toBeLessThanOrEqual(room.maxElementCount);
      const names = new Set(listWords(scene, /:name$/));
      const unnamedPanels = inventory.panels
        .listValues()
        .filter(
          ({ id, name }) =>
            !names.has(name) &&
            intersectsRect(findPanelRect(inventory, geometry, id)!, visibleRect),
        );
      expect(unnamedPanels).toEqual([]);
    }
  });

  test('have a number and a label on every visible port just above scale 1.5', () => {
    const view = createRoomView(inventory, 1.5001, 'centre');
    const visibleRect = getVisibleRect(view.viewport, view.size);
    const scene = buildScene(view);
    const visibleCables = inventory.patchCables
      .listValues()
      .filter(({ fromPortId }) =>
        intersectsRect(findPortRect(inventory, geometry, fromPortId)!, visibleRect),
      );
    expect(visibleCables.length).toBeGreaterThan(40);
    for (const { fromPortId, cableId } of visibleCables) {
      const { panelId, number } = parsePortId(fromPortId);
      expect(listWords(scene, new RegExp(panelId))).toEqual(
        expect.arrayContaining([String(number), cableId]),
      );
    }
  });
});

test.each([0.56, 1.6])('at scale %d, 40 racks take as many record reads as 4', (scale) => {
  const [smallCount, largeCount] = [4, 40].map((rackCount) => {
    const view = createRoomView(
      buildInventory(createFullRoom({ rackCount, heightRU: 4, portCount: 24 })),
      scale,
    );
    const spies = MAP_NAMES.map((mapName) => jest.spyOn(view.inventory[mapName], 'get'));
    buildScene(view);
    return spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  });
  expect(smallCount).toBeGreaterThan(0);
  expect(largeCount).toBe(smallCount);
});
