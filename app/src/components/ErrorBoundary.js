import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { wipeCache } from '../stores/cache';
import { EmptyState } from './States';

export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  // A saved reply may be what the screen could not draw, and would crash it at every start.
  restart = () => {
    wipeCache();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    const { title, message, action } = t.common.crash;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={title}
          message={message}
          action={{ label: action, onPress: this.restart }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
