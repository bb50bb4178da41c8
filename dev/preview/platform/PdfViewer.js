import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readTextFile } from './files';

const A4_WIDTH_PX = 794;

/** Shows the document's HTML at A4 width, scaled to fit. */
const PdfViewer = ({ path, style }) => {
  const [layout, setLayout] = useState(null);
  const html = useMemo(() => readTextFile(path), [path]);
  const scale = layout && layout.width / A4_WIDTH_PX;

  return (
    <View
      style={[styles.viewer, style]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          title="PDF"
          srcDoc={html}
          width={A4_WIDTH_PX}
          height={layout.height / scale}
          style={{ ...FRAME_STYLE, scale }}
        />
      )}
    </View>
  );
};

const FRAME_STYLE = {
  position: 'absolute',
  border: 0,
  background: 'white',
  transformOrigin: '0 0',
};

const styles = StyleSheet.create({ viewer: { overflow: 'hidden' } });

export default PdfViewer;
