import { MAX_LINE_COUNT } from '../../../features/cart/cartRules';
import { readList } from './readList';

const getOutcomes = rows => rows.map(row => row.question?.type ?? row.status);

const createCart = line => new Map([['E-301', { remark: '', ...line }]]);

test('a repeated design and size asks before it is added again', () => {
  const rows = readList('R-101 14 x 2\nR-101 16 x 2\nr101 size 14 x 2');

  expect(getOutcomes(rows)).toEqual(['ready', 'ready', 'duplicate']);
});

test('a size repeated within a line asks too', () => {
  expect(getOutcomes(readList('R-101 14x2, 14x3'))).toEqual(['duplicate']);
});

test('a confirmed repeat is ready', () => {
  const [, { question }] = readList('E-301 x 2\nE-301 x 3');
  const { text } = question.choices.find(({ label }) => label === 'Order both');

  expect(getOutcomes(readList(`E-301 x 2\n${text}`))).toEqual([
    'ready',
    'ready',
  ]);
});

test('a row reports what the cart already holds', () => {
  expect(readList('E-301 x 2', createCart({ qty: 4 }))).toMatchObject([
    { status: 'ready', cartQty: 4 },
  ]);
});

test('a row may not raise a cart line above 999 pieces', () => {
  const cart = createCart({ qty: 998 });

  expect(getOutcomes(readList('E-301 x 1\nE-301 x 1 more', cart))).toEqual([
    'ready',
    'limit',
  ]);
});

test("a remark that differs from the cart line's is not dropped silently", () => {
  const cart = createCart({ qty: 1, remark: 'Matte' });

  expect(getOutcomes(readList('E-301 x 1 remark: Gloss', cart))).toEqual([
    'remark',
  ]);
});

test('rows beyond the last cart line stay unresolved', () => {
  const cart = new Map(
    Array.from({ length: MAX_LINE_COUNT - 1 }, (_, index) => [index, {}]),
  );

  expect(getOutcomes(readList('E-301 x 1\nX-701 x 1', cart))).toEqual([
    'ready',
    'limit',
  ]);
});
