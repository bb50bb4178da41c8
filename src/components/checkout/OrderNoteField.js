import { useDispatch, useSelector } from 'react-redux';
import {
  MAX_NOTE_LENGTH,
  noteChanged,
  selectOrderNote,
} from '../../features/checkout/checkoutSlice';
import { TextField } from '../common';

/** The note stays in the store, so leaving Review order loses nothing. */
const OrderNoteField = props => {
  const dispatch = useDispatch();
  const note = useSelector(selectOrderNote);
  return (
    <TextField
      label="Note for the supplier (optional)"
      placeholder="Delivery date, packing, hallmarking"
      value={note}
      onChangeText={text => dispatch(noteChanged(text))}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      {...props}
    />
  );
};

export default OrderNoteField;
