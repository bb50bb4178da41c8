import { priceDesign } from '../../../features/pricing/pricing';
import { createQuotation } from '../../../features/quotation/quotation';

const DESIGN = {
  designNo: 'R-101',
  name: 'Classic Court Band',
  purity: '22K',
  grossWeight: 4,
  netWeight: 4,
  sizes: ['12', '14'],
  makingCharge: 500,
  makingType: 'perGram',
  thumbnailUrl: '/media/r-101.jpg',
};

const BUYER = {
  businessName: 'Shah & Sons',
  contactName: 'Nirav Shah',
  phone: '+91 98000 00000',
  email: 'nirav@example.com',
};

/** Quotes `lines` of `{qty, size, ...design fields}`, which default to one R-101. */
export const buildQuotation = ({
  lines = [{}],
  rate = 6000,
  ...options
} = {}) => {
  const rates = [
    { purity: '22K', ratePerGram: rate },
    { purity: '18K', ratePerGram: 4900 },
  ];
  const cartLines = lines.map(({ qty = 1, size = '14', ...fields }) => {
    const design = { ...DESIGN, ...fields };
    const { lineAmount } = priceDesign(design, qty, rates);
    return {
      designId: design.designNo,
      design,
      qty,
      size,
      remark: 'Urgent',
      lineAmount,
    };
  });
  return createQuotation({
    cart: { lines: cartLines, rates, buyer: BUYER, currency: 'INR' },
    userId: 'buyer-1',
    customerName: '',
    markupPercent: 0,
    ...options,
  });
};
