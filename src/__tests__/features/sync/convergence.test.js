import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import { selectCartLines } from '../../../features/cart/cartSelectors';
import { setCartLines } from '../../../features/cart/cartThunks';
import { selectUnsyncedCount } from '../../../features/sync/editQueueSlice';
import { syncQueue } from '../../../features/sync/syncThunks';
import {
  createFakeServer,
  createTestPhone,
  dropRequests,
  dropResponses,
} from '../../support';
import { enforceEditVersions } from '../../support/fakeServer/editVersions';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };
// Spans the next few steps, so edits are made while the response is in flight.
const RESPONSE_DELAY_MS = 35;
const STEP_DURATION_MS = 10;

const delayResponses = (server, route) =>
  server.on(route, async (request, next) => {
    const body = cloneDeep(await next());
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return body;
  });

const FAULTS = { dropRequests, dropResponses, delayResponses };

const phoneIndex = fc.integer({ min: 0, max: 1 });
const editStep = fc.record({
  phoneIndex,
  size: fc.constantFrom('12', '14'),
  qty: fc.integer({ min: 0, max: 4 }),
});
const syncStep = fc.record({
  phoneIndex,
  faultName: fc.constantFrom(null, ...Object.keys(FAULTS)),
});
const steps = fc.array(fc.oneof(editStep, syncStep), {
  minLength: 5,
  maxLength: 25,
  size: 'max',
});

const getQtysBySize = lines =>
  Object.fromEntries(lines.map(({ size, qty }) => [size, qty]));

const getDisplayedQtys = store =>
  getQtysBySize(selectCartLines(store.getState()));

/** Runs `stepList`, and returns the quantity that each size was last set to. */
const runSteps = async (server, stores, stepList) => {
  const latestQtys = {};
  for (const step of stepList) {
    const { size, qty, faultName } = step;
    const store = stores[step.phoneIndex];
    if (size) {
      if (qty !== (getDisplayedQtys(store)[size] ?? 0)) {
        latestQtys[size] = qty;
      }
      const [design] = server.designs;
      store.dispatch(setCartLines([{ design, size, qty, remark: '' }]));
    } else {
      const endFault = FAULTS[faultName]?.(server, 'PATCH /cart') ?? noop;
      store.dispatch(syncQueue('cart')).catch(noop);
      await jest.advanceTimersByTimeAsync(0);
      endFault();
    }
    await jest.advanceTimersByTimeAsync(STEP_DURATION_MS);
  }
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  return pickBy(latestQtys);
};

test('two phones converge on the latest edit of each line, whatever is lost or late', () =>
  fc.assert(
    fc.asyncProperty(steps, async stepList => {
      const server = createFakeServer();
      enforceEditVersions(server);
      const stores = [
        (await createTestPhone({ server })).store,
        (await createTestPhone({ server })).store,
      ];

      const expectedQtys = await runSteps(server, stores, stepList);
      for (const store of [...stores, stores[0]]) {
        await store.dispatch(syncQueue('cart'));
      }

      expect(getQtysBySize(server.cartLines)).toEqual(expectedQtys);
      for (const store of stores) {
        expect(getDisplayedQtys(store)).toEqual(expectedQtys);
        expect(selectUnsyncedCount(store.getState())).toBe(0);
      }
      expect(server.failures).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));
