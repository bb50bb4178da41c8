import range from 'lodash/range';
import { searchDesigns } from '../../../features/search/searchDesigns';

const DESIGNS = [
  ...range(1000, 2000).map(number => ({
    designNo: `R-${number}`,
    name: 'Plain Band',
  })),
  { designNo: 'AR-101', name: 'Armlet' },
  { designNo: 'R-101', name: 'Classic Court Band' },
  { designNo: 'KT-INS114-DRE', name: 'Rosé Créole Hoops' },
  { designNo: 'N-501', name: 'महारानी हार' },
  { designNo: 'N-502', name: 'Court Necklace' },
  { designNo: 'N-503', name: 'Count Necklace' },
];

const findDesignNos = searchText =>
  searchDesigns(DESIGNS, searchText).map(design => design.designNo);

test.each(['r-10', 'r101', 'R 101'])(
  '"%s" puts R-101 before R-1000 to R-1999',
  searchText => {
    expect(findDesignNos(searchText)[0]).toBe('R-101');
  },
);

test('a number that only contains the text comes after those that start with it', () => {
  expect(findDesignNos('r101').at(-1)).toBe('AR-101');
});

test.each([
  ['part of a number', 'kt-ins114', 'KT-INS114-DRE'],
  ['word prefixes in any order', 'band clas', 'R-101'],
  ['a name without its accents', 'creole rose', 'KT-INS114-DRE'],
  ['a Devanagari prefix', 'महा', 'N-501'],
  ['a wrong letter', 'clessic', 'R-101'],
  ['an extra letter', 'classsic', 'R-101'],
  ['a missing letter', 'clssic', 'R-101'],
  ['transposed letters', 'calssic', 'R-101'],
])('finds a design by %s', (description, searchText, expectedDesignNo) => {
  expect(findDesignNos(searchText)).toEqual([expectedDesignNo]);
});

test('corrects no spelling when a name matches as typed', () => {
  expect(findDesignNos('count')).toEqual(['N-503']);
});

test.each(['%', '_', '\\', '.*', 'x & y', 'clessik'])(
  '"%s" matches nothing',
  searchText => {
    expect(findDesignNos(searchText)).toEqual([]);
  },
);
