import { Component, type ReactNode } from 'react';

import { errorText } from '@/store/text';

import { Failed } from './waiting';

interface State {
  cause: string | null;
}

/** A fault in any other screen must not take the ringing screen down with it. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: errorText(error) };
  }

  override render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <Failed message="This screen stopped working" cause={cause} onRetry={() => this.setState({ cause: null })} />
    );
  }
}
