import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components';
import { space } from '@/theme';
import { type Fact, PAPER, type PrintModel, TEMPLATE_STYLES } from '@bahi/core/printing';

import { UpiQr } from '../UpiQr';
import { Band } from './Band';
import { FactRow } from './FactRow';
import { Masthead } from './Masthead';
import { Paper } from './Paper';
import { PaperText } from './PaperText';
import { LineTable, TaxTable } from './Tables';

import type { ReactNode, Ref } from 'react';

function Facts({ facts }: { facts: Fact[] }): ReactNode {
  if (facts.length === 0) return null;
  return (
    <View style={styles.inset}>
      {facts.map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
    </View>
  );
}

function Totals({ model }: { model: PrintModel }): ReactNode {
  return (
    <Column gap="xs">
      <Facts facts={model.sums} />
      <Band template={model.template}>
        <FactRow {...model.total} kind="title" color={TEMPLATE_STYLES[model.template].band.ink} />
      </Band>
      <PaperText kind="faint" style={styles.inset}>
        {model.inWords.value}
      </PaperText>
      <Facts facts={model.settlement} />
    </Column>
  );
}

function Signature({ forShop, image, caption }: PrintModel['signature']): ReactNode {
  return (
    <Column gap="none" align="flex-end" style={styles.inset}>
      <PaperText kind="strong" align="right">
        {forShop}
      </PaperText>
      <Image source={image} contentFit="contain" contentPosition="right" style={styles.signature} />
      <PaperText kind="faint" align="right">
        {caption}
      </PaperText>
    </Column>
  );
}

/** All that the A4 sheet says, laid out to be read on a phone. It is also the shared image. */
export function BillPaper({ model, ref }: { model: PrintModel; ref?: Ref<View> }): ReactNode {
  const { accent } = TEMPLATE_STYLES[model.template];
  const { upi } = model;

  return (
    <Paper ref={ref} maxWidth={560}>
      <PaperText kind="title" align="center" color={PAPER.stamp} style={styles.stamp}>
        {model.stamp}
      </PaperText>
      <PaperText kind="caption" align="center">
        {model.declaration}
      </PaperText>
      <Masthead model={model} />
      <Facts facts={model.facts} />
      {model.addresses.map(({ heading, name, lines }) => (
        <View key={heading} style={styles.inset}>
          <PaperText kind="caption" color={accent}>
            {heading}
          </PaperText>
          <PaperText kind="strong">{name}</PaperText>
          <PaperText kind="faint">{lines.join('\n')}</PaperText>
        </View>
      ))}
      <LineTable model={model} />
      <Totals model={model} />
      <TaxTable model={model} />
      {upi && (
        <Column gap="none" align="center">
          <UpiQr link={upi.link} size={144} />
          <PaperText kind="strong" align="center">
            {upi.caption}
          </PaperText>
          <PaperText>{upi.id}</PaperText>
        </Column>
      )}
      {model.remarks.map(({ label, value }) => (
        <View key={label} style={styles.inset}>
          <PaperText kind="caption" color={accent}>
            {label}
          </PaperText>
          <PaperText kind="faint">{value}</PaperText>
        </View>
      ))}
      <Signature {...model.signature} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.sm },
  stamp: {
    padding: space.xs,
    borderWidth: 2,
    borderRadius: space.xs,
    borderColor: PAPER.stamp,
    textTransform: 'uppercase',
  },
  signature: { width: 132, height: 44 },
});
