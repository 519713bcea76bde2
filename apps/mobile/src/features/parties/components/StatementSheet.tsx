import { type ReactNode, useState } from 'react';

import { Button, Chips, DateInput, Loaded, Pair, Row, Sheet } from '@/components';
import { usePdf } from '@/features/printing/hooks/usePdf';
import { useText } from '@/providers/text';
import { STATEMENT_PERIODS, type StatementPeriods } from '@bahi/core/parties';

import { useStatementPeriods } from '../hooks/useKhata';
import { useStatementPdf } from '../hooks/useStatementPdf';

import type { Saved } from '@bahi/core/books';
import type { Period } from '@bahi/core/dates';
import type { Party } from '@bahi/core/records';

interface StatementDatesProps {
  label: string;
  periods: StatementPeriods;
  period: Period;
  onChange: (period: Period) => void;
}

function StatementDates({ label, periods, period, onChange }: StatementDatesProps): ReactNode {
  const t = useText();
  const options = STATEMENT_PERIODS.map((value) => ({
    value,
    label: t(`parties.statement.periods.${value}`),
  }));

  return (
    <>
      <Chips
        label={label}
        options={options}
        value={STATEMENT_PERIODS.find((name) => periods[name] === period)}
        onChange={(name) => onChange(periods[name])}
      />
      <Pair>
        <DateInput
          label={t('common.from')}
          value={period.from}
          onChange={(from) => onChange({ ...period, from })}
        />
        <DateInput
          label={t('common.to')}
          value={period.to}
          onChange={(to) => onChange({ ...period, to })}
        />
      </Pair>
    </>
  );
}

function StatementButtons({ party, period }: { party: Saved<Party>; period: Period }): ReactNode {
  const t = useText();
  const pdf = usePdf();
  const statementFor = useStatementPdf(party);
  return (
    <Row align="stretch">
      <Button
        fill
        variant="tinted"
        icon="print-outline"
        label={t('common.print')}
        onPress={async () => pdf.print(await statementFor(period))}
      />
      <Button
        fill
        icon="share-social-outline"
        label={t('payments.receipt.share')}
        onPress={async () => pdf.share(await statementFor(period))}
      />
    </Row>
  );
}

interface StatementSheetProps {
  party: Saved<Party>;
  onClose: () => void;
}

export function StatementSheet({ party, onClose }: StatementSheetProps): ReactNode {
  const t = useText();
  const query = useStatementPeriods(party.id);
  const [chosen, setChosen] = useState<Period | null>(null);
  const period = chosen ?? query.data?.thisYear;

  return (
    <Sheet
      title={t('parties.statement.title')}
      footer={period && <StatementButtons party={party} period={period} />}
      onClose={onClose}
    >
      <Loaded query={query}>
        {(periods) =>
          period && (
            <StatementDates
              label={party.name}
              periods={periods}
              period={period}
              onChange={setChosen}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
