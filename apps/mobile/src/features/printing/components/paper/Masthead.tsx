import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components';
import { layout, space } from '@/theme';
import { PAPER, type PrintModel, TEMPLATE_STYLES } from '@bahi/core/printing';

import { Band } from './Band';
import { PaperText, SERIF } from './PaperText';

import type { ReactNode } from 'react';

function Logo({ uri }: { uri: string | null }): ReactNode {
  return uri && <Image source={uri} contentFit="contain" style={styles.logo} />;
}

function CentredMasthead({ model }: { model: PrintModel }): ReactNode {
  const { masthead, band } = TEMPLATE_STYLES[model.template];
  return (
    <>
      <Column gap="none" align="center">
        <Logo uri={model.shop.logo} />
        <PaperText kind="shop" align="center" color={masthead.ink} style={SERIF}>
          {model.shop.name}
        </PaperText>
        <PaperText kind="faint" align="center">
          {model.shop.lines.join('\n')}
        </PaperText>
      </Column>
      <Band template={model.template}>
        <Column gap="none" align="center" fill>
          <PaperText kind="title" align="center" color={band.ink} style={SERIF}>
            {model.title}
          </PaperText>
          <PaperText kind="strong" color={band.ink}>
            {model.localTitle}
          </PaperText>
          <PaperText kind="faint">{model.copies[0]}</PaperText>
        </Column>
      </Band>
    </>
  );
}

function SideMasthead({ model }: { model: PrintModel }): ReactNode {
  const { ground, ink } = TEMPLATE_STYLES[model.template].masthead;
  const banner = ground !== PAPER.white && [styles.banner, { backgroundColor: ground }];
  return (
    <Column gap="sm" style={[styles.inset, banner]}>
      <Row align="flex-start">
        <Column gap="none" fill>
          <PaperText kind="shop" color={ink}>
            {model.shop.name}
          </PaperText>
          <PaperText kind="faint" color={ink}>
            {model.shop.lines.join('\n')}
          </PaperText>
        </Column>
        <Logo uri={model.shop.logo} />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <View style={layout.shrink}>
          <PaperText kind="title" color={ink}>
            {model.title}
          </PaperText>
          <PaperText kind="strong" color={ink}>
            {model.localTitle}
          </PaperText>
        </View>
        <PaperText kind="faint" color={ink}>
          {model.copies[0]}
        </PaperText>
      </Row>
    </Column>
  );
}

export function Masthead({ model }: { model: PrintModel }): ReactNode {
  const { centred } = TEMPLATE_STYLES[model.template];
  return centred ? <CentredMasthead model={model} /> : <SideMasthead model={model} />;
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56, borderRadius: space.xs, backgroundColor: PAPER.white },
  inset: { paddingHorizontal: space.sm },
  banner: { paddingVertical: space.sm, borderRadius: space.sm },
});
