import { Component } from 'react';
import { FailureScreen } from './FailureScreen.js';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="This screen stopped working"
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
