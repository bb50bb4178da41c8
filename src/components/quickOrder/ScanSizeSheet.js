import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import DesignSummary from '../catalogue/DesignSummary';
import { BottomSheet, Chip, ChipRow } from '../common';

/** Asks for the size of a scanned `design`, and is closed without one. */
const ScanSizeSheet = ({ design, onChoose, onClose }) => {
  // Keeps the content in place while the sheet slides out.
  const [shownDesign, setShownDesign] = useState(design);
  if (design && design !== shownDesign) {
    setShownDesign(design);
  }

  return (
    <BottomSheet
      isVisible={Boolean(design)}
      onClose={onClose}
      title="Which size?"
    >
      {shownDesign && <DesignSummary design={shownDesign} />}
      <ChipRow isWrapped style={styles.sizes}>
        {shownDesign?.sizes.map(size => (
          <Chip
            key={size}
            label={`Size ${size}`}
            onPress={() => onChoose(size)}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ sizes: { marginTop: spacing.md } });

export default ScanSizeSheet;
