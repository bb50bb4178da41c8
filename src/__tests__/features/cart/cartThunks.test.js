import times from 'lodash/times';
import { selectCartLines } from '../../../features/cart/cartSelectors';
import { addToCart } from '../../../features/cart/cartThunks';
import { createDesign, createTestPhone } from '../../support';

const design = createDesign();
const getLines = store => selectCartLines(store.getState());

test('adds to what the cart holds', async () => {
  const { store } = await createTestPhone();
  store.dispatch(addToCart([{ design, size: '14', qty: 2, remark: 'Matte' }]));

  store.dispatch(
    addToCart([
      { design, size: '14', qty: 3 },
      { design, size: '14', qty: 1 },
    ]),
  );

  expect(getLines(store)).toMatchObject([{ qty: 6, remark: 'Matte' }]);
});

test('keeps both remarks when an added line has its own', async () => {
  const { store } = await createTestPhone();
  store.dispatch(addToCart([{ design, size: '14', qty: 2, remark: 'Matte' }]));

  store.dispatch(
    addToCart([{ design, size: '14', qty: 1, remark: 'No stamp' }]),
  );

  expect(getLines(store)).toMatchObject([
    { qty: 3, remark: 'Matte; No stamp' },
  ]);
});

test.each([
  ['qty_limit', { design, size: '14', qty: 1000 }],
  ['size_unavailable', { design, size: '20', qty: 1 }],
  ['size_unavailable', { design, size: null, qty: 1 }],
  [
    'design_inactive',
    { design: { ...design, active: false }, size: '14', qty: 1 },
  ],
  ['design_inactive', { design: null, size: '14', qty: 1 }],
])('skips a whole item with %s', async (errorCode, item) => {
  const { store } = await createTestPhone();

  const { skippedItems } = store.dispatch(addToCart([item]));

  expect(skippedItems).toEqual([{ ...item, errorCode }]);
  expect(getLines(store)).toEqual([]);
});

test('skips the lines past the 500th', async () => {
  const { store } = await createTestPhone();
  const items = times(501, () => ({
    design: createDesign(),
    size: '14',
    qty: 1,
  }));

  const { skippedItems } = store.dispatch(addToCart(items));

  expect(skippedItems).toMatchObject([{ errorCode: 'cart_full' }]);
  expect(getLines(store)).toHaveLength(500);
});
