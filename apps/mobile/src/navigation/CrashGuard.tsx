import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components';
import { useText } from '@/providers/text';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useText();
  return (
    <Screen title="">
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('common.crashed')}
        message={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Goes around each screen, so that one which throws leaves the rest of the app standing. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
