import React from 'react';

interface Props {
  Fallback: React.ComponentType<{onReset: () => void}>;
  children: React.ReactNode;
}

class ErrorBoundary extends React.Component<Props> {
  state = {hasRenderFailed: false};

  static getDerivedStateFromError() {
    return {hasRenderFailed: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasRenderFailed ? (
      <Fallback onReset={() => this.setState({hasRenderFailed: false})} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
