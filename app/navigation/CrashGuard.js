import { Component } from 'react';
import { reportCrash } from '../services/crashReports';
import { FailureScreen } from './FailureScreen';

export class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    const { error } = this.state;
    return error ? (
      <FailureScreen error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
