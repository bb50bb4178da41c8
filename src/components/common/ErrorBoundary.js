import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants';
import EmptyState from './EmptyState';

/** Replaces `children` that throw while rendering, and offers to mount them again. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your cart and your orders are safe."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
        style={styles.fallback}
      />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: colors.canvas },
});

export default ErrorBoundary;
