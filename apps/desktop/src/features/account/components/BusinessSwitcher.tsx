import { Box, Group, Image, Menu, Text, UnstyledButton } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoCheckmark, IoChevronDown, IoStorefrontOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { FormDialog, MenuAction } from '@/components';
import { useBooks, useSession, useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';

import { BusinessFields } from './BusinessFields';
import { useBusiness } from '../hooks/useBusiness';
import { useNewBusiness } from '../hooks/useNewBusiness';

function NewBusinessDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { form, create } = useNewBusiness();

  return (
    <FormDialog
      title={t('account.business.add')}
      size={760}
      form={form}
      saveLabel={t('account.business.create')}
      onSave={create}
      onSaved={() => navigate('/')}
      onClose={onClose}
    >
      <BusinessFields form={form} />
    </FormDialog>
  );
}

export function BusinessSwitcher(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const session = useSession();
  const { memberships } = useSessionState();
  const { businessId: openId, user } = useBooks();
  const business = useBusiness().data;
  const [adding, setAdding] = useState(false);

  async function open(businessId: string): Promise<void> {
    await navigate('/');
    await session.switchTo(businessId);
  }

  return (
    <>
      <Menu
        position="bottom-start"
        width={280}
        shadow="md"
        onOpen={() => void session.refreshMemberships()}
      >
        <Menu.Target>
          <UnstyledButton title={t('home.switchBusiness')} p={4} bdrs="md">
            <Group gap="xs" wrap="nowrap">
              <Image src="/icon-192.png" alt="" w={36} radius={10} />
              <Box visibleFrom="lg" flex={1} miw={0}>
                <Text size="sm" fw={600} lh={1.25} lineClamp={2}>
                  {business?.name}
                </Text>
                <Text size="xs" c="dimmed">
                  {t(`common.roles.${user.role}`)}
                </Text>
              </Box>
              <Box component={IoChevronDown} visibleFrom="lg" aria-hidden />
            </Group>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('account.business.yours')}</Menu.Label>
          {memberships.map(({ businessId, name }) => (
            <MenuAction
              key={businessId}
              label={name}
              icon={businessId === openId ? IoCheckmark : IoStorefrontOutline}
              onClick={() => open(businessId)}
            />
          ))}
          <Menu.Divider />
          <MenuAction
            label={t('account.business.add')}
            icon={IoAdd}
            tone="brand"
            onClick={() => setAdding(true)}
          />
        </Menu.Dropdown>
      </Menu>
      {adding && <NewBusinessDialog onClose={() => setAdding(false)} />}
    </>
  );
}
