import { checkConflicts } from '../../../features/quickOrder/checkConflicts';
import { findCodeCandidates } from '../../../features/quickOrder/designCodes';
import { resolveEntry } from '../../../features/quickOrder/resolveEntry';
import { splitList } from '../../../features/quickOrder/splitList';

const createDesign = (designNo, category, sizes, name = 'Sample') => ({
  id: designNo,
  designNo,
  name,
  category,
  purity: '22K',
  sizes,
});

export const DESIGNS = [
  createDesign('R-101', 'ring', ['12', '14', '16'], 'Classic Court Band'),
  createDesign('R-1012', 'ring', []),
  createDesign('E-301', 'earring', []),
  createDesign('B-203', 'bangle', ['2.4', '2.6', '2.10']),
  createDesign('C-601', 'chain', ['18 in', '20 in']),
  createDesign('N-502', 'necklace', ['16 in']),
  createDesign('X-701', 'other', []),
  createDesign('00123', 'pendant', []),
  createDesign('KT-INS114-DRE', 'other', ['S', 'M', 'XL']),
  createDesign('LOTUS', 'pendant', []),
  createDesign('GOLD COIN 10', 'other', []),
];

const removeSeparators = code => code.replace(/[^A-Z\d]/g, '');

/** Reads `text` against DESIGNS, matching codes as the server does. */
export const readList = (text, cartLinesByKey = new Map()) => {
  const entries = splitList(text);
  const designsByCode = new Map(
    entries
      .flatMap(findCodeCandidates)
      .map(({ code }) => [
        code,
        DESIGNS.find(
          design =>
            removeSeparators(design.designNo) === removeSeparators(code),
        ) ?? null,
      ]),
  );
  return checkConflicts(
    entries.map(entry => resolveEntry(entry, designsByCode)),
    cartLinesByKey,
  );
};
