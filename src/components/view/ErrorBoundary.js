import { Component } from 'react';
import i18n from '../../i18n';
import EmptyState from './EmptyState';

/** Restarting remounts the children; the store above the boundary keeps its state. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.crash.restart'),
          onPress: this.handleRestart,
        }}
      />
    );
  }
}
