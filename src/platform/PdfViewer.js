import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

const PdfViewer = ({ path, style, onError }) => (
  <Pdf
    source={{ uri: `file://${path}` }}
    style={style}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    onError={onError}
  />
);

export default PdfViewer;
