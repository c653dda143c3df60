import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { EmptyState } from '../shared/EmptyState';

interface AppErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a render failure with a way back to the first screen. React itself logs the error. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, AppErrorBoundaryState> {
  state: AppErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): AppErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Your cart and orders are safe. Start again to carry on."
          action={{ label: 'Start again', icon: 'refresh', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
