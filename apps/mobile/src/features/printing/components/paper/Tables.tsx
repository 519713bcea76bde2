import { View } from 'react-native';

import { Column, Row } from '@/components';
import { layout } from '@/theme';
import { PAPER, type PrintModel, TEMPLATE_STYLES } from '@bahi/core/printing';

import { Band, ruled } from './Band';
import { PaperText } from './PaperText';

import type { ReactNode } from 'react';

/** A phone has no room for a sheet's columns, so each line shows its working under its name. */
export function LineTable({ model }: { model: PrintModel }): ReactNode {
  const { template, columns, lines } = model;
  const { band, stripe } = TEMPLATE_STYLES[template];
  const headings = columns.filter(({ key }) => key === 'name' || key === 'amount');

  return (
    <View>
      <Band template={template}>
        {headings.map(({ key, heading }) => (
          <PaperText
            key={key}
            kind="caption"
            color={band.ink}
            style={key === 'name' && layout.fill}
          >
            {heading}
          </PaperText>
        ))}
      </Band>
      {lines.map((line, index) => (
        <View
          key={line.serial}
          style={[ruled(template), index % 2 === 1 && { backgroundColor: stripe }]}
        >
          <Row align="flex-start">
            <Column gap="none" fill>
              <PaperText>{line.name}</PaperText>
              <PaperText kind="faint">{line.details}</PaperText>
            </Column>
            <PaperText kind="strong">{line.amount}</PaperText>
          </Row>
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <PaperText kind="faint">{line.working}</PaperText>
            <PaperText kind="faint">{line.taxNote}</PaperText>
          </Row>
        </View>
      ))}
    </View>
  );
}

export function TaxTable({ model: { template, taxTable } }: { model: PrintModel }): ReactNode {
  if (!taxTable) return null;
  const { headings, rows } = taxTable;
  const shares = headings.map((heading, column) => {
    const words = [...heading.split(' '), ...rows.map((row) => row[column] ?? '')];
    return Math.max(...words.map((word) => word.length)) + (column === 0 ? 2 : 0.5);
  });

  function cells(texts: string[]): ReactNode {
    const kind = texts === headings ? 'caption' : 'faint';
    const color = texts === headings ? TEMPLATE_STYLES[template].band.ink : PAPER.ink;
    return texts.map((text, column) => (
      <PaperText
        key={column}
        kind={kind}
        color={color}
        numberOfLines={text.split(' ').length}
        adjustsFontSizeToFit
        align={column > 0 ? 'right' : undefined}
        style={{ flex: shares[column] }}
      >
        {text}
      </PaperText>
    ));
  }

  return (
    <View>
      <Band template={template}>{cells(headings)}</Band>
      {rows.map((row, index) => (
        <Row key={index} gap="xs" style={ruled(template)}>
          {cells(row)}
        </Row>
      ))}
    </View>
  );
}
