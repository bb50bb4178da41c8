import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import ScannerLayout from '../../components/scanner/ScannerLayout';
import { useOpenDesign } from '../../features/catalogue/useOpenDesign';
import { useCodeLookup } from '../../features/scanner/useCodeLookup';
import { usePlatform } from '../../hooks/usePlatform';

const ScannerScreen = () => {
  const { vibrate } = usePlatform();
  const openDesign = useOpenDesign();
  const { findDesign, lookup } = useCodeLookup();
  // False from the first match until the screen is focused again, so a second
  // tag or a late response opens nothing.
  const canNavigateRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      canNavigateRef.current = true;
      return () => {
        canNavigateRef.current = false;
      };
    }, []),
  );

  const handleScan = async scan => {
    const design = canNavigateRef.current && (await findDesign(scan));
    if (design && canNavigateRef.current) {
      canNavigateRef.current = false;
      vibrate();
      openDesign(design);
    }
  };

  return (
    <ScannerLayout
      title="Scan a code"
      hint="Point at the tag's QR code or barcode"
      lookup={lookup}
      onScan={handleScan}
    />
  );
};

export default ScannerScreen;
