import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import RefreshError from './RefreshError';
import SkeletonRows from './SkeletonRows';

/**
 * Renders `children(data)` once `query` has data, below the error of a failed
 * refresh (which `errorStyle` positions). Until then it renders `skeleton`, or
 * the error with Retry.
 */
const QueryState = ({
  query,
  skeleton = <SkeletonRows />,
  errorStyle,
  children,
}) => {
  const { data, isFetching, refetch } = query;
  const error = isFetching ? undefined : query.error;

  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState>{skeleton}</LoadingState>
    );
  }
  return (
    <>
      <RefreshError
        error={error}
        onRetry={refetch}
        style={errorStyle ?? styles.error}
      />
      {children(data)}
    </>
  );
};

const styles = StyleSheet.create({
  error: { marginBottom: spacing.md },
});

export default QueryState;
