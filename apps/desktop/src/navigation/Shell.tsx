import { Flex } from '@mantine/core';
import { Outlet, useLocation } from 'react-router';

import { RecordDialogs } from './RecordDialogs';
import { Sidebar } from './Sidebar';

import type { ReactNode } from 'react';

export function Shell(): ReactNode {
  const { pathname } = useLocation();
  return (
    <Flex h="100vh" miw={960}>
      <Sidebar />
      {/* Each address starts afresh, so one record's page never shows what another's had read. */}
      <RecordDialogs key={pathname}>
        <Outlet />
      </RecordDialogs>
    </Flex>
  );
}
