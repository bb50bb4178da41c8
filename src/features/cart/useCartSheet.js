import { createContext, useContext } from 'react';

export const CartSheetContext = createContext(null);

/** Returns `openCartSheet(design)`, which opens the size matrix over any screen. */
export const useCartSheet = () => useContext(CartSheetContext);
