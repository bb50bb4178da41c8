import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../hooks/usePlatform';
import { getOrderableSizes } from '../cart/cartRules';
import { useCodeLookup } from '../scanner/useCodeLookup';
import { addScanToDraft } from './draft';

/**
 * Adds one piece to the quick-order draft for each scan. `pieces` lists them as
 * `{design, size, qty}`; `unsizedDesign` is the design that awaits `chooseSize`
 * or `skipDesign`.
 */
export const useScanSession = () => {
  const dispatch = useDispatch();
  const { vibrate } = usePlatform();
  const { findDesign, lookup } = useCodeLookup();
  const [pieces, setPieces] = useState([]);
  const [unsizedDesigns, setUnsizedDesigns] = useState([]);
  const [unsizedDesign] = unsizedDesigns;

  const addPiece = (design, size) => {
    const piece = { design, size, qty: 1 };
    dispatch(addScanToDraft(piece));
    setPieces(previous => [...previous, piece]);
  };

  const handleScan = async scan => {
    const design = await findDesign(scan);
    if (!design) {
      return;
    }
    vibrate();
    const sizes = getOrderableSizes(design);
    if (sizes.length === 1) {
      addPiece(design, sizes[0]);
    } else {
      setUnsizedDesigns(previous => [...previous, design]);
    }
  };

  const skipDesign = () => setUnsizedDesigns(previous => previous.slice(1));

  const chooseSize = size => {
    // The sheet's chips stay on screen while it closes.
    if (unsizedDesign) {
      addPiece(unsizedDesign, size);
      skipDesign();
    }
  };

  const undoLastPiece = () => {
    dispatch(addScanToDraft({ ...pieces.at(-1), qty: -1 }));
    setPieces(pieces.slice(0, -1));
  };

  return {
    pieces,
    unsizedDesign,
    lookup,
    handleScan,
    chooseSize,
    skipDesign,
    undoLastPiece,
  };
};
