import { Button, Card, Column, IconButton, Loaded, Row, TextField } from '@/components';
import { Code } from '@/features/printing/components/paper/Code';
import { Paper } from '@/features/printing/components/paper/Paper';
import { PaperText } from '@/features/printing/components/paper/PaperText';
import { useText } from '@/providers/text';

import { useGiveBarcode, useLabel } from '../hooks/useLabels';

import type { Label, LabelOrder, LabelsFormValues } from '@bahi/core/printing';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

function Sticker({ name, price, barcode, modules }: Label): ReactNode {
  return (
    <Paper maxWidth={220}>
      <Column gap="xs">
        <PaperText align="center" numberOfLines={1}>
          {name}
        </PaperText>
        <PaperText kind="strong" align="center">
          {price}
        </PaperText>
        {modules && <Code modules={modules} width={180} height={36} />}
        <PaperText kind="faint" align="center">
          {barcode}
        </PaperText>
      </Column>
    </Paper>
  );
}

interface LabelCardProps {
  control: Control<LabelsFormValues, unknown, LabelOrder>;
  index: number;
  itemId: string;
  onRemove: () => void;
}

export function LabelCard({ control, index, itemId, onRemove }: LabelCardProps): ReactNode {
  const t = useText();
  const query = useLabel(itemId);
  const giveBarcode = useGiveBarcode();

  return (
    <Card>
      <Loaded query={query}>{(label) => <Sticker {...label} />}</Loaded>
      {query.data?.barcode === '' && (
        <Button
          variant="tinted"
          icon="barcode-outline"
          label={t('printing.labels.giveBarcode')}
          onPress={() => giveBarcode(itemId)}
        />
      )}
      <Row align="flex-end" gap="sm">
        <Column fill>
          <TextField
            control={control}
            name={`items.${index}.copies`}
            kind="digits"
            selectTextOnFocus
            label={t('printing.labels.copies')}
          />
        </Column>
        <IconButton icon="trash-outline" label={t('common.remove')} onPress={onRemove} />
      </Row>
    </Card>
  );
}
