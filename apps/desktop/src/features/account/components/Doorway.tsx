import { Center, Flex, Image, Stack, Text, Title } from '@mantine/core';

import { useText } from '@/providers/text';

import type { PropsWithChildren, ReactNode } from 'react';

/** The frame of every screen that comes before the books are open. */
export function Doorway({
  title,
  message,
  width = 380,
  children,
}: PropsWithChildren<{ title: string; message?: string; width?: number }>): ReactNode {
  const t = useText();
  return (
    <Flex mih="100vh">
      <Stack
        visibleFrom="md"
        w="36%"
        p={{ base: 32, lg: 56 }}
        justify="center"
        gap="sm"
        bg="var(--hero)"
        c="var(--onHero)"
      >
        <Image src="/icon-192.png" alt="" w={88} radius={22} bd="2px solid var(--onHero)" />
        <Text fz={40} fw={700} lh={1.2}>
          {t('common.appName')}
        </Text>
        <Text size="lg" textWrap="balance">
          {t('account.welcome.tagline')}
        </Text>
      </Stack>
      <Center component="main" flex={1} p="lg" bg="var(--card)">
        <Stack w={width} maw="100%">
          <div>
            <Title>{title}</Title>
            <Text size="sm" c="dimmed" mt={4}>
              {message}
            </Text>
          </div>
          {children}
        </Stack>
      </Center>
    </Flex>
  );
}
