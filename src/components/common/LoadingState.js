import { View } from 'react-native';

/** Presents the skeletons in `children` to a screen reader as one "Loading". */
const LoadingState = ({ style, children }) => (
  <View accessible role="progressbar" aria-label="Loading" style={style}>
    {children}
  </View>
);

export default LoadingState;
