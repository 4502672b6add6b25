import { Component, type PropsWithChildren } from 'react';

import { Group, Screen } from '@/components';

/** Keeps one screen's fault from taking down the app and its sync. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <Group
          empty={{
            icon: 'error',
            title: 'This screen could not be shown',
            message: 'Your scans and moves are still saved on this device.',
            action: {
              label: 'Try again',
              onPress: () => this.setState({ hasCrashed: false }),
            },
          }}
        />
      </Screen>
    );
  }
}
