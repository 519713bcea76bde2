import { IoLogOutOutline } from 'react-icons/io5';

import { Button, confirm } from '@/components';
import { useSession } from '@/providers/session';
import { i18n, useText } from '@/providers/text';
import { forgetSettingsOf } from '@/services/storage';
import { Problem } from '@bahi/core/problems';
import { describeError } from '@bahi/i18n';

import type { ReactNode } from 'react';

/** Takes the books off this computer. If that would lose work, it can leave them here instead. */
export function SignOutButton(): ReactNode {
  const t = useText();
  const session = useSession();
  const label = t('account.signOut.action');

  async function offerToKeepBooks(reason: unknown): Promise<void> {
    if (!(reason instanceof Problem)) throw reason;
    const agreed = await confirm({
      title: t('desktop.signOut.refused'),
      message: describeError(i18n, reason),
      confirmLabel: t('desktop.signOut.keepBooks'),
      danger: true,
    });
    if (agreed) await session.signOut();
  }

  async function wipe(): Promise<void> {
    const { phone } = session.state.getState();
    await session.signOutAndWipe();
    if (phone) forgetSettingsOf(phone);
  }

  async function signOut(): Promise<void> {
    const agreed = await confirm({
      title: t('account.signOut.title'),
      message: t('desktop.signOut.message'),
      confirmLabel: label,
      danger: true,
    });
    if (agreed) await wipe().catch(offerToKeepBooks);
  }

  return <Button variant="default" icon={IoLogOutOutline} label={label} onClick={signOut} />;
}
