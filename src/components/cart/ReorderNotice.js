import { LINE_ERROR_MESSAGES } from '../../features/cart/cartRules';
import { formatCount } from '../../utils/format';
import { InlineMessage } from '../common';

/** Lists the lines of a reorder that could not be added, and why. */
const ReorderNotice = ({ reorder, onDismiss, style }) =>
  reorder?.skippedLines.length > 0 && (
    <InlineMessage
      tone="warning"
      message={[
        `${formatCount(reorder.skippedLines.length, 'line')} of ${reorder.orderNo} could not be added:`,
        ...reorder.skippedLines.map(
          ({ name, errorCode }) => `${name}: ${LINE_ERROR_MESSAGES[errorCode]}`,
        ),
      ].join('\n')}
      actionLabel="OK"
      onAction={onDismiss}
      style={style}
    />
  );

export default ReorderNotice;
