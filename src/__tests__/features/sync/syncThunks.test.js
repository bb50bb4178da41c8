import noop from 'lodash/noop';
import times from 'lodash/times';
import { selectCartLines } from '../../../features/cart/cartSelectors';
import { setCartLines } from '../../../features/cart/cartThunks';
import {
  selectNotices,
  selectUnsyncedCount,
} from '../../../features/sync/editQueueSlice';
import { syncQueue } from '../../../features/sync/syncThunks';
import {
  selectWishlistDesigns,
  setWishlisted,
} from '../../../features/wishlist/wishlistSlice';
import {
  createDesign,
  createFakeServer,
  createTestPhone,
  dropRequests,
  dropResponses,
  holdResponses,
  HttpError,
} from '../../support';

const setLine = ({ server, store }, line) =>
  store.dispatch(
    setCartLines([
      { design: server.designs[0], size: '14', remark: '', ...line },
    ]),
  );

const syncCart = ({ store }) => store.dispatch(syncQueue('cart'));

const getLastBatch = server =>
  server.getRequests('PATCH /cart').at(-1).body.edits;

const rejectEdits = (server, code) =>
  server.on('PATCH /cart', async ({ body }, next) => {
    const rejectedEdits = body.edits.map(({ editId }) => ({ editId, code }));
    return { ...(await next()), lines: [], rejectedEdits };
  });

test('unsent edits of one line are sent as one, with the earlier remark', async () => {
  const phone = await createTestPhone();
  setLine(phone, { qty: 1, remark: 'Matte' });
  setLine(phone, { qty: 2, remark: 'Matte' });

  await syncCart(phone);

  expect(getLastBatch(phone.server)).toMatchObject([
    { qty: 2, remark: 'Matte' },
  ]);
});

test("a changed quantity leaves another phone's remark in place", async () => {
  const phone = await createTestPhone();
  setLine(phone, { qty: 1 });
  await syncCart(phone);
  phone.server.cartLines[0].remark = 'From the other phone';
  setLine(phone, { qty: 2 });

  await syncCart(phone);

  expect(phone.server.cartLines).toMatchObject([
    { qty: 2, remark: 'From the other phone' },
  ]);
});

test('an unacknowledged edit is repeated before the edit that follows it', async () => {
  const phone = await createTestPhone();
  const endFault = dropResponses(phone.server, 'PATCH /cart');
  setLine(phone, { qty: 1 });
  await syncCart(phone).catch(noop);
  const [{ editId }] = getLastBatch(phone.server);
  endFault();
  setLine(phone, { qty: 2 });

  await syncCart(phone);

  expect(getLastBatch(phone.server)).toMatchObject([
    { editId },
    { qty: 2, followsEditId: editId },
  ]);
});

test('a slow response does not overwrite a newer edit', async () => {
  const phone = await createTestPhone();
  setLine(phone, { qty: 1 });
  await syncCart(phone);
  const releaseResponses = holdResponses(phone.server, 'GET /cart');
  const sync = syncCart(phone);
  await jest.advanceTimersByTimeAsync(0);
  setLine(phone, { qty: 5 });

  releaseResponses();
  await sync;

  expect(selectCartLines(phone.store.getState())).toMatchObject([{ qty: 5 }]);
});

test('a rejected edit leaves the queue and becomes a notice', async () => {
  const phone = await createTestPhone();
  rejectEdits(phone.server, 'superseded');
  setLine(phone, { qty: 1 });

  await syncCart(phone);

  const state = phone.store.getState();
  expect(selectUnsyncedCount(state)).toBe(0);
  expect(selectNotices(state)).toMatchObject([
    { label: 'R-101 size 14', code: 'superseded' },
  ]);
});

test('a malformed edit is dropped alone', async () => {
  const phone = await createTestPhone();
  phone.server.on('PATCH /cart', ({ body }, next) => {
    if (body.edits.some(edit => edit.size === '14')) {
      throw new HttpError(422, 'validation_failed');
    }
    return next();
  });
  ['12', '14', '16'].forEach(size => setLine(phone, { size, qty: 1 }));

  await syncCart(phone);

  const state = phone.store.getState();
  expect(selectCartLines(state).map(line => line.size)).toEqual(['12', '16']);
  expect(selectNotices(state)).toMatchObject([{ label: 'R-101 size 14' }]);
});

test('a long queue is sent in batches of 500', async () => {
  const designs = times(501, () => createDesign());
  const { server, store } = await createTestPhone({
    server: createFakeServer({ designs }),
  });
  store.dispatch(setWishlisted(designs, true));

  await store.dispatch(syncQueue('wishlist'));

  const batches = server.getRequests('PATCH /wishlist');
  expect(batches.map(({ body }) => body.edits.length)).toEqual([500, 1]);
  expect(selectWishlistDesigns(store.getState())).toEqual(
    [...designs].reverse(),
  );
});

test('an edit says whether the server had confirmed its line', async () => {
  const phone = await createTestPhone();
  setLine(phone, { qty: 1 });
  await syncCart(phone);
  setLine(phone, { qty: 2 });
  setLine(phone, { size: '16', qty: 1 });

  await syncCart(phone);

  expect(getLastBatch(phone.server)).toMatchObject([
    { isExistingLine: true },
    { isExistingLine: false },
  ]);
});

test('an edit after an unacknowledged addition cannot restore an ordered line', async () => {
  const phone = await createTestPhone();
  const endFault = dropResponses(phone.server, 'PATCH /cart');
  setLine(phone, { qty: 1 });
  await syncCart(phone).catch(noop);
  endFault();
  setLine(phone, { qty: 2 });

  await syncCart(phone);

  expect(getLastBatch(phone.server)[1].isExistingLine).toBe(true);
});

test('repeated steps cannot restore a line that a response showed as ordered', async () => {
  const phone = await createTestPhone();
  setLine(phone, { qty: 1 });
  await syncCart(phone);
  phone.server.cartLines = [];
  const releaseResponses = holdResponses(phone.server, 'GET /cart');
  const sync = syncCart(phone);
  await jest.advanceTimersByTimeAsync(0);
  setLine(phone, { qty: 2 });
  releaseResponses();
  await sync;
  setLine(phone, { qty: 3 });

  await syncCart(phone);

  expect(getLastBatch(phone.server)).toMatchObject([{ isExistingLine: true }]);
});

test('an edit repeats the remark of an unacknowledged edit, which may be superseded', async () => {
  const phone = await createTestPhone();
  const endFault = dropRequests(phone.server, 'PATCH /cart');
  setLine(phone, { qty: 1, remark: 'Matte' });
  await syncCart(phone).catch(noop);
  endFault();
  setLine(phone, { qty: 2, remark: 'Matte' });

  await syncCart(phone);

  expect(getLastBatch(phone.server)[1].remark).toBe('Matte');
});
