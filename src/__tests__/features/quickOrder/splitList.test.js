import { splitList } from '../../../features/quickOrder/splitList';

test.each([
  '1. E-301 x 2',
  '12) E-301 x 2',
  '(3) E-301 x 2',
  '1️⃣ E-301 x 2',
  '- E-301 x 2',
  '• E-301 x 2 🙏',
  '👉 *E-301* x 2',
  '\ufeff\r\n  E–301\u00a0x 2\r\n\r\n-----',
  '[10/01/27, 6:52:03\u202fPM] Asha Mehta: E-301 x 2',
  '[18:52, 10/01/2027] +91 98000 00000: 1. E-301 x 2',
  '[10/01, 6:52 pm] Shop 2: E-301 x 2',
  '10/01/2027, 18:52 - Asha: E-301 x 2',
  'Asha Mehta, [10.01.27 18:52]\nE-301 x 2',
])('removes the decoration of %j', text => {
  expect(splitList(text)).toEqual(['E-301 x 2']);
});

test('does not take a design number for the sender', () => {
  expect(splitList('[18:52] E-301: 2')).toEqual(['E-301: 2']);
});

test('does not take a bangle size for a line number', () => {
  expect(splitList('2.4 B-203 x 2')).toEqual(['2.4 B-203 x 2']);
});

test('splits a line at each design number', () => {
  expect(splitList('R-101 12x2, x3, size14; E301 2 and B-203')).toEqual([
    'R-101 12x2, x3, size14',
    'E301 2',
    'B-203',
  ]);
});

test('joins rows of sizes to the design above them', () => {
  expect(splitList('R-101\nsize 12 x 2\n14-4\nE-301 2')).toEqual([
    'R-101, size 12 x 2, 14-4',
    'E-301 2',
  ]);
});

describe('a table with a header row', () => {
  test('is read by its headings, in any order', () => {
    expect(
      splitList('Sr\tQty\tDesign No.\tWeight\tSize\n1\t12\tR-101\t4.000\t14'),
    ).toEqual(['R-101 size 14 x 12']);
  });

  test('may have empty and quoted cells', () => {
    expect(
      splitList(
        'Item,Name,Code,Size,Pcs,Remark\n1,"Jhumka, ruby",E-301,-,2,"Like ""A"", R-102"',
      ),
    ).toEqual(['E-301 x 2 remark: Like "A", R-102']);
  });

  test('may have a column per size and a total', () => {
    expect(splitList('Design\t12\t14\t16\tQty\nR-101\t14\t0\t2\t16')).toEqual([
      'R-101 size 12 x 14, size 16 x 2',
    ]);
  });

  test('leaves a typed line below it as it is', () => {
    expect(splitList('Design,Name,Qty\nR-101 12 x 2, 14 x 3')).toEqual([
      'R-101 12 x 2, 14 x 3',
    ]);
  });
});
