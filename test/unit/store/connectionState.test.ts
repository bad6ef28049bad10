import { connectionState, openStore } from '../../../src/store/state/connectionState';
import { FakeDatabase } from '../../support/FakeDatabase';
import { createTestContext } from '../../support/TestSite';

const createDependencies = () => ({
  ...createTestContext(),
  openDatabase: jest.fn(() => FakeDatabase.create()),
});

beforeEach(() => connectionState.setState(connectionState.getInitialState(), true));

test('opens one connection however often the root component mounts', async () => {
  const dependencies = createDependencies();
  await Promise.all([openStore(dependencies), openStore(dependencies)]);
  await openStore(dependencies);
  expect(dependencies.openDatabase).toHaveBeenCalledTimes(1);
  expect(connectionState.getState().store.state.getState().isLoaded).toBe(true);
});

test('publishes a failure and clears it on a successful retry', async () => {
  const dependencies = createDependencies();
  dependencies.openDatabase.mockRejectedValueOnce(new Error('database is locked'));
  await openStore(dependencies);
  expect(connectionState.getState()).toMatchObject({
    store: undefined,
    error: { code: 'openFailed' },
  });
  await openStore(dependencies);
  expect(connectionState.getState()).toMatchObject({ store: expect.anything(), error: undefined });
});
