import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components';
import { layout, space } from '@/theme';
import { PAPER, QR_DOTS, type ReceiptRow, type RollSize, type TextRow } from '@bahi/core/printing';

import { Code } from './Code';
import { Paper } from './Paper';
import { PaperText } from './PaperText';

import type { ReactNode, Ref } from 'react';

const WIDTHS: Record<RollSize, number> = { '58 mm': 256, '80 mm': 352 };
const POINTS_PER_DOT = 0.6;
const BARCODE_WIDTH = 200;
const KINDS = { plain: 'body', bold: 'strong', large: 'title' } as const;
const ALIGNMENTS = { left: undefined, centre: 'center', right: 'right' } as const;

function TextLine({ text, figure, align = 'left', weight }: TextRow): ReactNode {
  const kind = KINDS[weight ?? 'plain'];
  return (
    <Row accessible aria-label={figure && `${text} ${figure}`} gap="sm" align="flex-end">
      <PaperText kind={kind} align={ALIGNMENTS[align]} style={layout.fill}>
        {text}
      </PaperText>
      <PaperText kind={kind} align="right" style={align === 'right' && styles.figure}>
        {figure ?? ''}
      </PaperText>
    </Row>
  );
}

function ReceiptLine({ row }: { row: ReceiptRow }): ReactNode {
  switch (row.kind) {
    case 'text':
      return <TextLine {...row} />;
    case 'rule':
      return <View style={[styles.rule, row.character === '=' && styles.doubleRule]} />;
    case 'space':
      return <View style={styles.space} />;
    case 'image':
      return (
        <Image
          source={row.uri}
          contentFit="contain"
          style={{ height: row.height * POINTS_PER_DOT }}
        />
      );
    case 'qr': {
      const side = QR_DOTS * POINTS_PER_DOT;
      return <Code modules={row.modules} width={side} height={side} />;
    }
    case 'barcode':
      return (
        <Code modules={row.modules} width={BARCODE_WIDTH} height={row.height * POINTS_PER_DOT} />
      );
  }
}

interface ReceiptPaperProps {
  rows: ReceiptRow[];
  size: RollSize;
  ref?: Ref<View>;
}

export function ReceiptPaper({ rows, size, ref }: ReceiptPaperProps): ReactNode {
  return (
    <Paper ref={ref} maxWidth={WIDTHS[size]}>
      <View>
        {rows.map((row, index) => (
          <ReceiptLine key={index} row={row} />
        ))}
      </View>
    </Paper>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 72 },
  rule: { marginVertical: space.sm, borderTopWidth: 1, borderColor: PAPER.faint },
  doubleRule: { height: space.xs, borderBottomWidth: 1 },
  space: { height: space.md },
});
