import { FormSheet, Section, SelectField, Text, TextField } from '@/components';
import { useText } from '@/providers/text';
import {
  type BillLine,
  rateText,
  withAllReturned,
  withReturnLine,
  withReturnStep,
} from '@bahi/core/documents';
import { stockLabel } from '@bahi/core/items';
import { baseQuantity, type Item } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';

import { LineCard } from './LineCard';
import { LineList, type LinesProps } from './LineList';
import { QuantityField, UnitSwitch } from './QuantityFields';
import { useGodownOptions } from '../../hooks/useEditorQueries';
import { useLineForm } from '../../hooks/useLineForm';
import { useOpenLine } from '../../hooks/useOpenLine';

import type { Quantity } from '@bahi/core/money';
import type { ReactElement, ReactNode } from 'react';

interface ReturnLineSheetProps {
  line: BillLine;
  item: Item | null;
  /** In base units. */
  atMost: Quantity | undefined;
  onDone: (line: BillLine) => void;
  onClose: () => void;
}

/** A return keeps its bill's prices, so only how much comes back, and where to, can be changed. */
function ReturnLineSheet({ line, item, atMost, onDone, onClose }: ReturnLineSheetProps): ReactNode {
  const t = useText();
  const lineForm = useLineForm(line, { atMost });
  const { control } = lineForm.form;
  const godowns = useGodownOptions();

  return (
    <FormSheet
      title={line.name}
      form={lineForm.form}
      onDone={(entered) => onDone({ ...entered, key: line.key })}
      onClose={onClose}
    >
      <UnitSwitch {...lineForm} item={item} />
      <QuantityField {...lineForm} />
      {line.godownId !== null && godowns.length > 0 && (
        <SelectField
          control={control}
          name="godownId"
          label={t('documents.line.godown')}
          options={godowns}
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} />
    </FormSheet>
  );
}

/** What is left of the original bill, with a stepper on each line for how much comes back. */
export function ReturnList({ bill, change, above, below }: LinesProps): ReactNode {
  const t = useText();
  const { opened, open, close } = useOpenLine();
  const linesLeft = bill.returnable?.left ?? [];
  const leftOfOpened = linesLeft.find(({ key }) => key === opened?.line.key);

  function renderLine(left: BillLine): ReactElement {
    const line = bill.lines.find(({ key }) => key === left.key);
    return (
      <LineCard
        line={line ?? { ...left, qty: 0 }}
        onStep={(step) => change((bill) => withReturnStep(bill, left, step))}
        onOpen={() => open(line ?? left)}
      >
        <Text variant="small">{dotted(rateText(t, left), left.batch?.code, left.note)}</Text>
        <Text variant="small" tone="secondary">
          {t('documents.editor.canReturn', { quantity: stockLabel(t, left, left.qty) })}
        </Text>
      </LineCard>
    );
  }

  const returnAll = {
    label: t('documents.editor.returnAll'),
    onPress: () => change(withAllReturned),
  };
  return (
    <>
      <LineList
        lines={linesLeft}
        renderLine={renderLine}
        above={
          <>
            {above}
            <Section title={t('common.tabs.items')} action={returnAll}>
              {null}
            </Section>
          </>
        }
        below={below}
      />
      {opened && (
        <ReturnLineSheet
          {...opened}
          atMost={leftOfOpened && baseQuantity(leftOfOpened)}
          onDone={(line) => change((bill) => withReturnLine(bill, line))}
          onClose={close}
        />
      )}
    </>
  );
}
