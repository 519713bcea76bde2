import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Tappable, Text, useIsNarrow } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';

import type { ReactNode } from 'react';

const FOR_EVERYONE = [
  { name: 'sale', icon: 'document-text', tone: 'brand', href: '/edit-document?kind=invoice' },
  { name: 'cashSale', icon: 'flash', tone: 'brand', href: '/cash-sale' },
] as const;

const FOR_OWNERS = [
  ...FOR_EVERYONE,
  { name: 'purchase', icon: 'cart', tone: 'warning', href: '/edit-document?kind=purchaseBill' },
  { name: 'expense', icon: 'wallet', tone: 'bad', href: '/expense/new' },
  {
    name: 'paymentIn',
    icon: 'arrow-down-circle',
    tone: 'good',
    href: '/edit-payment?direction=in',
  },
] as const;

/** Makes a button only as wide as its longest word, so that five fit and no word is broken. */
function wordToALine(label: string): string {
  return label.replaceAll(' ', '\n');
}

export function QuickButtons(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const isCrowded = useIsNarrow() && isOwner;
  const buttons = isOwner ? FOR_OWNERS : FOR_EVERYONE;

  return (
    <Card style={[styles.card, isCrowded && styles.toEdges]}>
      {buttons.map(({ name, icon, tone, href }) => {
        const label = t(`home.quick.${name}`);
        return (
          <Tappable
            key={name}
            aria-label={label}
            onPress={() => router.push(href)}
            style={[styles.button, !isOwner && layout.fill]}
          >
            <IconTile icon={icon} tone={tone} size={44} />
            <Text variant="label" align="center">
              {isOwner ? wordToALine(label) : label}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  toEdges: {
    marginHorizontal: -space.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  button: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
  },
});
