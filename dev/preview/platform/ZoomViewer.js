import { useState } from 'react';
import { StyleSheet } from 'react-native';
import CachedImage from './CachedImage';
import Pager from './Pager';

/** A double click stands in for the pinch gesture. */
const ZoomViewer = ({ uris, index, onIndexChange }) => {
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Pager
      style={styles.pager}
      initialPage={index}
      onPageChange={onIndexChange}
    >
      {uris.map(uri => (
        <div
          key={uri}
          style={PAGE_STYLE}
          onDoubleClick={() => setIsZoomed(!isZoomed)}
        >
          <CachedImage
            uri={uri}
            resizeMode="contain"
            style={isZoomed && styles.zoomedImage}
          />
        </div>
      ))}
    </Pager>
  );
};

const PAGE_STYLE = { display: 'grid', overflow: 'hidden' };

const styles = StyleSheet.create({
  pager: { flex: 1 },
  zoomedImage: { transform: 'scale(2.5)' },
});

export default ZoomViewer;
