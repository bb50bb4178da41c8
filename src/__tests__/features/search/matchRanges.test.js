import { findMatchRanges } from '../../../features/search/matchRanges';

const findMatches = (design, field, searchText) =>
  findMatchRanges({ designNo: 'X-1', name: '', ...design }, searchText)[
    field
  ].map(([start, end]) => design[field].slice(start, end));

test.each([
  ['R-101', 'r10', ['R-10']],
  ['R-101', 'r', ['R']],
  ['R-101', '101', ['101']],
  ['KT-INS114-DRE', 'ins 114', ['INS114']],
  ['R-101', 'r102', []],
  ['R-101', '-', []],
])('number %s searched as "%s" highlights %j', (designNo, text, expected) => {
  expect(findMatches({ designNo }, 'designNo', text)).toEqual(expected);
});

test.each([
  ['Padma Ruby Ring', 'ring pad', ['Pad', 'Ring']],
  ['Padma Ruby Ring', 'r rub', ['Rub', 'R']],
  ['Rosé Band', 'rose', ['Rosé']],
  ['Rose\u0301 Band', 'rose', ['Rose\u0301']],
  ['Six-Prong (5g)', 'prong 5', ['Prong', '5']],
  ['Earring', 'ring', []],
])('name %s searched as "%s" highlights %j', (name, text, expected) => {
  expect(findMatches({ name }, 'name', text)).toEqual(expected);
});

test('a match of the number leaves the name plain', () => {
  const design = { designNo: 'R-101', name: 'Ruby Ring' };

  expect(findMatches(design, 'name', 'r-10')).toEqual([]);
});
