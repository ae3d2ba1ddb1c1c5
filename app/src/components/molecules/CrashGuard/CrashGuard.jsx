import { Component } from "react";

/** If `children` throw while rendering, shows `fallback(retry)` in their place and calls `onError`. */
class CrashGuard extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch() {
    this.props.onError?.();
  }

  retry = () => this.setState({ hasFailed: false });

  render() {
    const { children, fallback } = this.props;
    return this.state.hasFailed ? fallback(this.retry) : children;
  }
}

export default CrashGuard;
