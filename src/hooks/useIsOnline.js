import { useSelector } from 'react-redux';
import { selectIsOnline } from '../features/sync/syncStatusSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
