import { confirm } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';

/** Asks first, and says so when some work has not reached the server. Resolves to whether it signed out. */
export function useSignOut(): () => Promise<boolean> {
  const t = useText();
  const { session } = useServices();

  return async () => {
    const count = await session.countUnsent();
    const agreed = await confirm({
      title: t('account.signOut.title'),
      message: count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      danger: true,
    });
    if (agreed) await session.signOut();
    return agreed;
  };
}
