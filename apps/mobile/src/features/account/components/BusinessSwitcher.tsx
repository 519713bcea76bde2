import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Button, Sheet } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';

import { BusinessList } from './BusinessList';

export function BusinessSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const { session } = useServices();

  useEffect(() => {
    void session.refreshMemberships();
  }, [session]);

  function addBusiness(): void {
    onClose();
    router.push('/add-business');
  }

  return (
    <Sheet
      title={t('account.business.yours')}
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          icon="add"
          label={t('account.business.add')}
          onPress={addBusiness}
        />
      }
    >
      <BusinessList onChoose={onClose} />
    </Sheet>
  );
}
