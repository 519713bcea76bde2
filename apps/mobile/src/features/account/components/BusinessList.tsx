import { Column, PickerRow } from '@/components';
import { useServices } from '@/providers/services';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';

import type { ReactNode } from 'react';

/** The account's businesses with the role in each. A tap opens one. */
export function BusinessList({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useText();
  const { session } = useServices();
  const memberships = useSessionState((state) => state.memberships);
  const openId = useSessionState((state) => state.business?.books.businessId);

  async function choose(businessId: string): Promise<void> {
    onChoose?.();
    await session.switchTo(businessId);
  }

  return (
    <Column gap="none">
      {memberships.map(({ businessId, name, role }) => (
        <PickerRow
          key={businessId}
          label={name}
          hint={t(`common.roles.${role}`)}
          selected={businessId === openId}
          onPress={() => choose(businessId)}
        />
      ))}
    </Column>
  );
}
