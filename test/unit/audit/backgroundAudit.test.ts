import { deleteTermination } from '../../../src/store/commands/terminations';
import { getAuditFindings, subscribeToAudit } from '../../../src/store/state/backgroundAudit';
import type { InventoryStore } from '../../../src/store/state/InventoryStore';
import { createCopyCommand, openTestStore } from '../../support/testStore';
import { buildTopology } from '../../support/topology';

async function waitForTimers(timerCount: number) {
  for (let index = 0; index < timerCount; index++) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

async function waitUntil(isReached: () => unknown) {
  while (!isReached()) await waitForTimers(1);
}

/** The site has two findings. Each audit step gets its own time slice, and port reads are counted. */
async function openAuditedStore() {
  const site = buildTopology('A-1 d:Missing-1, B-1=C-1, D-1=E-1, F-1=G-1, H-1 d:Missing-2');
  const { store } = await openTestStore();
  await store.executeCommand(createCopyCommand(site.inventory));
  let currentTime = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 100));
  const portReadSpy = jest.spyOn(store.inventory.portEntriesByPanelId, 'get');
  const correctFirstFinding = () =>
    store.executeCommand((builder) =>
      deleteTermination(builder, site.getPortId('A-1'), 'destination'),
    );
  return { store, portReadSpy, correctFirstFinding };
}

function recordFindingCounts(store: InventoryStore) {
  const counts: (number | undefined)[] = [];
  const unsubscribe = subscribeToAudit(store, () => counts.push(getAuditFindings(store)?.length));
  return { counts, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

test('a commit abandons the running audit, and only the new result is published', async () => {
  const { store, portReadSpy, correctFirstFinding } = await openAuditedStore();
  const { counts, unsubscribe } = recordFindingCounts(store);
  await waitUntil(() => portReadSpy.mock.calls.length);
  await correctFirstFinding();
  expect(getAuditFindings(store)).toBeUndefined();
  await waitUntil(() => counts.at(-1));
  expect(counts).toEqual([undefined, 1]);
  unsubscribe();
});

test('the audit pauses while the write queue is busy, and then resumes', async () => {
  const { store, portReadSpy } = await openAuditedStore();
  const { counts, unsubscribe } = recordFindingCounts(store);
  await waitUntil(() => portReadSpy.mock.calls.length);
  portReadSpy.mockClear();
  await store.runExclusiveTask(function* () {
    for (let index = 0; index < 20; index++) yield;
    expect(portReadSpy).not.toHaveBeenCalled();
  });
  await waitUntil(() => counts.length);
  expect(counts).toEqual([2]);
  unsubscribe();
});

test('without a subscriber the audit stops, and a commit does not restart it', async () => {
  const { store, portReadSpy, correctFirstFinding } = await openAuditedStore();
  const { counts, unsubscribe } = recordFindingCounts(store);
  await waitUntil(() => portReadSpy.mock.calls.length);
  unsubscribe();
  await correctFirstFinding();
  portReadSpy.mockClear();
  await waitForTimers(20);
  expect(portReadSpy).not.toHaveBeenCalled();
  expect(counts).toEqual([]);
});
