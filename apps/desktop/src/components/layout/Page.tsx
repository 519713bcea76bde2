import { Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { IoArrowBack } from 'react-icons/io5';
import { useLocation, useNavigate } from 'react-router';

import { useText } from '@/providers/text';

import { IconButton } from '../Button';
import classes from './Page.module.css';

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. It leads here when no page came before this one. */
  back?: string;
  actions?: ReactNode;
}

/** A heading over a column that scrolls. A table that is its direct child scrolls by itself. */
export function Page({ title, subtitle, back, actions, children }: PageProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const [isFirstPage] = useState(useLocation().key === 'default');
  useDocumentTitle(`${title} · ${t('common.appName')}`);

  return (
    <main className={classes.page}>
      <Group component="header" gap="xs" px="var(--edge)" py="sm" mih={68} flex="none">
        {back && (
          <IconButton
            icon={IoArrowBack}
            label={t('common.back')}
            onClick={() => void (isFirstPage ? navigate(back) : navigate(-1))}
          />
        )}
        <Box flex={1} miw={200}>
          <Title lineClamp={1}>{title}</Title>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {subtitle}
          </Text>
        </Box>
        <Group gap="xs" justify="flex-end" ml="auto">
          {actions}
        </Group>
      </Group>
      <div className={classes.body}>{children}</div>
    </main>
  );
}

/** Fills the rest of a page with a wide column and a narrow one. Each scrolls by itself. */
export function Split({ aside, children }: PropsWithChildren<{ aside: ReactNode }>): ReactNode {
  return (
    <div className={classes.split}>
      <div className={classes.column}>{children}</div>
      <div className={classes.column}>{aside}</div>
    </div>
  );
}
