const createOptions = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const CATEGORY_LABELS = {
  ring: 'Ring',
  chain: 'Chain',
  bangle: 'Bangle',
  earring: 'Earring',
  pendant: 'Pendant',
  necklace: 'Necklace',
  other: 'Other',
};

export const MAKING_TYPE_LABELS = {
  perGram: 'Per gram',
  perPiece: 'Per piece',
};

export const MAKING_CHARGE_UNITS = { perGram: 'per g', perPiece: 'per piece' };

export const SORT_LABELS = {
  newest: 'Newest',
  weightAsc: 'Lightest first',
  weightDesc: 'Heaviest first',
};

/** In display order. A purity is its own label. */
export const PURITIES = ['22K', '18K', '14K', '925'];

export const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
export const MAKING_TYPE_OPTIONS = createOptions(MAKING_TYPE_LABELS);
export const SORT_OPTIONS = createOptions(SORT_LABELS);
export const PURITY_OPTIONS = PURITIES.map(value => ({ value, label: value }));
