import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Avatar, Icon, IconButton, Row, Tappable, Text, useIsNarrow } from '@/components';
import { BusinessSwitcher } from '@/features/account/components/BusinessSwitcher';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';

export function HomeHeader(): ReactNode {
  const t = useText();
  const name = useBusiness().data?.name ?? '';
  const isNarrow = useIsNarrow();
  const [switching, setSwitching] = useState(false);

  return (
    <Row gap="xs" style={{ paddingVertical: space.sm, marginRight: -space.md }}>
      <Tappable
        aria-label={t('home.switchBusiness')}
        aria-valuetext={name}
        onPress={() => setSwitching(true)}
        style={layout.fill}
      >
        <Row gap="sm" style={{ minHeight: TOUCH_SIZE }}>
          {!isNarrow && <Avatar name={name} size={40} />}
          <Text variant="strong" numberOfLines={2} style={layout.shrink}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Tappable>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
      {switching && <BusinessSwitcher onClose={() => setSwitching(false)} />}
    </Row>
  );
}
