import { describeCartChanges } from '../../../features/checkout/describeCartChanges';
import { formatAmount } from '../../../utils/format';
import { createDesign, createRate } from '../../support/factories';

const design = createDesign();
const line = { designId: design.id, design, size: '14', qty: 2, remark: '' };
const cart = { lines: [line], rates: [createRate()], buyer: { phone: '1' } };

const changeLine = changes => ({ lines: [{ ...line, ...changes }] });
const changeDesign = changes =>
  changeLine({ design: { ...design, ...changes } });

test.each([
  [
    { rates: [createRate({ ratePerGram: 6100 })] },
    'The 22K rate changed from ₹6,000.00 to ₹6,100.00.',
  ],
  [
    changeDesign({ netWeight: 3.9 }),
    'The net weight of R-101 changed from 4.000\u00a0g to 3.900\u00a0g.',
  ],
  [
    changeDesign({ makingType: 'perPiece' }),
    'The making charge of R-101 changed from ₹500.00 per g to ₹500.00 per piece.',
  ],
  [changeLine({ qty: 1 }), 'R-101 size 14 changed from 2 pieces to 1 piece.'],
  [changeLine({ remark: 'Matte' }), 'The remark on R-101 size 14 changed.'],
  [
    { lines: [line, { ...line, size: '16' }] },
    'R-101 size 16 was added: 2 pieces.',
  ],
  [{ lines: [] }, 'R-101 size 14 is no longer in the cart.'],
  [{ buyer: { phone: '2' } }, 'Your contact details changed.'],
])('reports change %#', (changes, expected) => {
  expect(
    describeCartChanges(cart, { ...cart, ...changes }, formatAmount),
  ).toEqual([expected]);
});

test('ignores the rate of a purity that the cart does not use', () => {
  const rates = [createRate(), createRate({ purity: '18K' })];

  expect(describeCartChanges(cart, { ...cart, rates }, formatAmount)).toEqual(
    [],
  );
});
