import PagerView from 'react-native-pager-view';

const Pager = ({ onPageChange, ...pagerProps }) => (
  <PagerView
    {...pagerProps}
    onPageSelected={({ nativeEvent }) => onPageChange?.(nativeEvent.position)}
  />
);

export default Pager;
