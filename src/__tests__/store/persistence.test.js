import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { moveRowsToCart, setDraft } from '../../features/quickOrder/draft';
import { STORAGE_NAME } from '../../store/createStore';
import { createTestPhone } from '../support';

test('the changes of one tap are one write, so a killed app keeps all or none', async () => {
  const { server, store } = await createTestPhone();
  const text = 'R-101 size 14 x 2';
  const row = {
    status: 'ready',
    design: server.designs[0],
    items: [{ size: '14', qty: 2 }],
    remark: '',
  };
  store.dispatch(setDraft(text));
  await jest.advanceTimersByTimeAsync(0);
  const setMany = jest.spyOn(createAsyncStorage(STORAGE_NAME), 'setMany');
  setMany.mockClear();

  store.dispatch(moveRowsToCart([row], text));
  await jest.advanceTimersByTimeAsync(0);

  expect(Object.keys(setMany.mock.calls[0][0])).toEqual(
    expect.arrayContaining([
      `${server.buyer.id}/preferences/quickOrderDraft`,
      `${server.buyer.id}/editQueue/cart`,
    ]),
  );
});
