import { Component, type ReactNode } from "react";

import { ErrorScreen } from "./ErrorScreen";

interface ErrorBoundaryProps {
  /** Runs before the children are drawn again, to clear whatever may have broken them. */
  onRestart: () => Promise<void>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  restart = async (): Promise<void> => {
    await this.props.onRestart();
    this.setState({ failed: false });
  };

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <ErrorScreen cause="unexpected" onAction={this.restart} />;
  }
}
