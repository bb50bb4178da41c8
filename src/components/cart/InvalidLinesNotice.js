import { useSelector } from 'react-redux';
import { selectInvalidLines } from '../../features/cart/cartSelectors';
import { useRemoveLines } from '../../features/cart/useRemoveLines';
import { formatCount } from '../../utils/format';
import { InlineMessage } from '../common';

/** Counts the lines that block the order, and removes them in one tap. */
const InvalidLinesNotice = ({ onRemoved }) => {
  const invalidLines = useSelector(selectInvalidLines);
  const removeLines = useRemoveLines();
  if (invalidLines.length === 0) {
    return null;
  }
  const lineCount = formatCount(invalidLines.length, 'line');
  return (
    <InlineMessage
      message={`${lineCount} cannot be ordered.`}
      actionLabel={invalidLines.length === 1 ? 'Remove it' : 'Remove them'}
      onAction={() => {
        removeLines(invalidLines, lineCount);
        onRemoved?.();
      }}
    />
  );
};

export default InvalidLinesNotice;
