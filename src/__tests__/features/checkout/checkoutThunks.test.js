import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { addToCart, prepareCart } from '../../../features/cart/cartThunks';
import {
  selectReceipt,
  selectSubmissionOutcome,
} from '../../../features/checkout/checkoutSlice';
import { placeOrder } from '../../../features/checkout/checkoutThunks';
import { STORAGE_NAME } from '../../../store/createStore';
import { createTestPhone, dropRequests, dropResponses } from '../../support';

const createPhoneWithCart = async () => {
  const { server, store } = await createTestPhone();
  store.dispatch(
    addToCart([{ design: server.designs[0], size: '14', qty: 2 }]),
  );
  const { revision } = await store.dispatch(prepareCart());
  return {
    server,
    store,
    confirmOrder: () => store.dispatch(placeOrder(revision)),
  };
};

const getSentKeys = server =>
  server
    .getRequests('POST /orders')
    .map(({ headers }) => headers['Idempotency-Key']);

test('the idempotency key is on disk before the order is sent', async () => {
  const { server, confirmOrder } = await createPhoneWithCart();
  let storedKey;
  server.on('POST /orders', async (request, next) => {
    storedKey = await createAsyncStorage(STORAGE_NAME).getItem(
      `${server.buyer.id}/checkout/idempotencyKey`,
    );
    return next();
  });

  await confirmOrder();

  expect([JSON.parse(storedKey)]).toEqual(getSentKeys(server));
});

test('no order is sent when the key cannot be stored', async () => {
  const { server, confirmOrder } = await createPhoneWithCart();
  createAsyncStorage(STORAGE_NAME).setMany = () =>
    Promise.reject(new Error('disk full'));

  await expect(confirmOrder()).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(getSentKeys(server)).toEqual([]);
});

test('a double tap sends one request', async () => {
  const { server, confirmOrder } = await createPhoneWithCart();

  await Promise.all([confirmOrder(), confirmOrder()]);

  expect(getSentKeys(server)).toHaveLength(1);
});

test('after a lost response the order is looked up, not sent again', async () => {
  const { server, store, confirmOrder } = await createPhoneWithCart();
  dropResponses(server, 'POST /orders');

  await confirmOrder();

  expect(getSentKeys(server)).toHaveLength(1);
  expect(selectReceipt(store.getState())).toMatchObject({
    order: { orderNo: 'KL-00001' },
    isRecovered: true,
  });
});

test('after a lost request the outcome is that nothing was placed', async () => {
  const { server, store, confirmOrder } = await createPhoneWithCart();
  dropRequests(server, 'POST /orders');

  await confirmOrder();

  expect(selectSubmissionOutcome(store.getState())).toBe('notPlaced');
});

test('the outcome stays unknown while the server cannot be asked', async () => {
  const { server, store, confirmOrder } = await createPhoneWithCart();
  dropResponses(server, 'POST /orders');
  dropRequests(server, 'GET /orders');

  await confirmOrder();

  expect(selectSubmissionOutcome(store.getState())).toBe('unknown');
});

test('a second attempt shares the key of the unanswered first', async () => {
  const { server, confirmOrder } = await createPhoneWithCart();
  const endFault = dropRequests(server, 'POST /orders');
  await confirmOrder();
  endFault();

  await confirmOrder();

  const [firstKey, secondKey] = getSentKeys(server);
  expect(secondKey).toBe(firstKey);
  expect(server.orders).toHaveLength(1);
});
