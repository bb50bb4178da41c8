import { useCallback, useState } from 'react';
import { CartSheetContext } from '../../features/cart/useCartSheet';
import CartSheet from './CartSheet';

/** Holds the one add-to-cart sheet that every screen opens. */
const CartSheetProvider = ({ children }) => {
  const [sheet, setSheet] = useState(null);

  // A new key gives each opening a fresh draft.
  const openCartSheet = useCallback(
    design =>
      setSheet(previous => ({
        key: (previous?.key ?? 0) + 1,
        design,
        isVisible: true,
      })),
    [],
  );

  return (
    <CartSheetContext value={openCartSheet}>
      {children}
      {sheet && (
        <CartSheet
          key={sheet.key}
          design={sheet.design}
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </CartSheetContext>
  );
};

export default CartSheetProvider;
