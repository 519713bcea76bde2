import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useText } from '@/providers/text';

import { EmptyState } from './EmptyState';
import { Screen } from '../layout/Screen';

function Apology({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useText();
  return (
    <EmptyState
      icon="warning-outline"
      tone="warning"
      title={t('common.crashed')}
      message={t('common.crashedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

type CrashGuardProps = PropsWithChildren<{ inSheet?: boolean }>;

/** Goes around each screen and sheet, so that one which throws leaves the rest of the app standing. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const apology = <Apology onRetry={() => this.setState({ crashed: false })} />;
    return this.props.inSheet ? apology : <Screen title="">{apology}</Screen>;
  }
}
