import {Component, type ReactNode} from 'react';
import {ErrorScreen} from './ErrorScreen';

interface Props {
  /** Must remount this boundary. */
  onRetry: () => void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<Props, State> {
  override state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  override render() {
    return this.state.hasError ? <ErrorScreen onRetry={this.props.onRetry} /> : this.props.children;
  }
}
