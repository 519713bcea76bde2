import { Box, Divider, Space, Text, Tooltip, useMatches } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import {
  IoAdd,
  IoBarChartOutline,
  IoCalendarOutline,
  IoCashOutline,
  IoCubeOutline,
  IoHomeOutline,
  IoIdCardOutline,
  IoKeyOutline,
  IoPeopleOutline,
  IoReceiptOutline,
  IoSettingsOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { Link, useLocation, useNavigate } from 'react-router';

import { Button, IconButton } from '@/components';
import { BusinessSwitcher } from '@/features/account/components/BusinessSwitcher';
import { NEW_SALE } from '@/features/documents/links';
import { useBackupSummary } from '@/features/sync/hooks/useBackupSummary';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';

import classes from './Sidebar.module.css';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

const NEW_SALE_KEY = 'F2';
const HOVER_OR_FOCUS = { hover: true, focus: true, touch: false };

interface AreaLinkProps {
  to: string;
  label: string;
  icon: IconType;
  tone?: Tone;
  /** How the paths of the area's other pages start. */
  also?: string[];
}

function AreaLink({ to, label, icon: Icon, tone, also = [] }: AreaLinkProps): ReactNode {
  const area = `/${useLocation().pathname.split('/')[1]}`;
  const showsLabel = useMatches({ base: false, lg: true });

  return (
    <Tooltip label={label} position="right" disabled={showsLabel} events={HOVER_OR_FOCUS}>
      <Link
        to={to}
        aria-label={label}
        className={classes.link}
        aria-current={[to, ...also].includes(area) ? 'page' : undefined}
      >
        <Icon size={20} color={tone && `var(--${tone})`} aria-hidden />
        <Box visibleFrom="lg">{label}</Box>
      </Link>
    </Tooltip>
  );
}

function SyncLink(): ReactNode {
  return <AreaLink to="/sync" {...useBackupSummary()} />;
}

/** In a small window it narrows to its icons. */
export function Sidebar(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const navigate = useNavigate();
  const startSale = (): void => void navigate(NEW_SALE);
  useHotkeys([[NEW_SALE_KEY, startSale]], []);

  return (
    <nav className={classes.sidebar}>
      <BusinessSwitcher />
      <IconButton
        hiddenFrom="lg"
        variant="filled"
        tone="brand"
        my="xs"
        size={40}
        icon={IoAdd}
        label={`${t('common.tabs.newSale')} (${NEW_SALE_KEY})`}
        onClick={startSale}
      />
      <Button
        visibleFrom="lg"
        my="xs"
        h={40}
        icon={IoAdd}
        label={t('common.tabs.newSale')}
        aria-keyshortcuts={NEW_SALE_KEY}
        rightSection={
          <Text size="xs" aria-hidden>
            {NEW_SALE_KEY}
          </Text>
        }
        onClick={startSale}
      />
      {isOwner && <AreaLink to="/" label={t('common.tabs.home')} icon={IoHomeOutline} />}
      <AreaLink
        to="/bills"
        also={['/document', '/edit-document', '/history']}
        label={t('common.tabs.bills')}
        icon={IoReceiptOutline}
      />
      {isOwner && (
        <>
          <AreaLink
            to="/parties"
            also={['/party', '/payment']}
            label={t('common.tabs.parties')}
            icon={IoPeopleOutline}
          />
          <AreaLink
            to="/items"
            also={['/item']}
            label={t('common.tabs.items')}
            icon={IoCubeOutline}
          />
          <AreaLink to="/expenses" label={t('common.tabs.expenses')} icon={IoWalletOutline} />
          <AreaLink
            to="/reports"
            also={['/report', '/gst-return']}
            label={t('common.tabs.reports')}
            icon={IoBarChartOutline}
          />
          <Divider my="xs" color="var(--divider)" />
          <AreaLink to="/employees" label={t('desktop.employees')} icon={IoIdCardOutline} />
          <AreaLink to="/attendance" label={t('desktop.attendance')} icon={IoCalendarOutline} />
          <AreaLink to="/payroll" label={t('desktop.payroll')} icon={IoCashOutline} />
          <AreaLink to="/staff" label={t('settings.staff')} icon={IoKeyOutline} />
        </>
      )}
      <Space flex={1} />
      <SyncLink />
      <AreaLink to="/settings" label={t('settings.title')} icon={IoSettingsOutline} />
    </nav>
  );
}
