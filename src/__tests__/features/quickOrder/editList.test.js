import {
  addScannedPieces,
  answerAll,
  getUnresolvedText,
} from '../../../features/quickOrder/editList';
import { DESIGNS, readList } from './readList';

const [RING] = DESIGNS;

test('only unresolved lines remain after adding', () => {
  const rows = readList('Hello\n1. E-301 x 2\n2. B-203 x 4\n3. R-190 x 2');

  expect(getUnresolvedText(rows)).toBe('B-203 x 4\nR-190 x 2');
});

test('a remaining table row keeps its meaning without the header', () => {
  const rows = readList('Design,Qty,Size\nR-101,12,15');

  expect(getUnresolvedText(rows)).toBe('R-101 size 15 x 12');
});

test('a repeat still asks after its original has been added', () => {
  const text = getUnresolvedText(readList('E-301 x 2\nE-301 x 2'));

  expect(readList(text)).toMatchObject([{ question: { type: 'duplicate' } }]);
});

test('one answer removes every repeat of a list pasted twice', () => {
  const list = 'E-301 x 2\nR-101 14 x 6';

  expect(answerAll(readList(`${list}\n${list}`), 'duplicate')).toBe(list);
});

test.each([
  ['', 1, 'R-101 size 14 x 1'],
  ['E301 2\n', 1, 'E301 2\nR-101 size 14 x 1'],
  ['R-101 size 14 x 9\nE301 2', 1, 'R-101 size 14 x 10\nE301 2'],
  ['R-101 size 12 x 1', 1, 'R-101 size 12 x 1\nR-101 size 14 x 1'],
  ['R-101 size 14 x 1\nE301 2', -1, 'E301 2'],
])('scanning changes %j by %d', (text, qty, expectedText) => {
  expect(addScannedPieces(text, { design: RING, size: '14', qty })).toBe(
    expectedText,
  );
});
