import { type ReactNode, useState } from 'react';

import { Button, Chips, DateInput, Loaded, Pair, Row, Sheet } from '@/components';
import { usePdf } from '@/features/printing/hooks/usePdf';
import { useText } from '@/providers/text';
import { STATEMENT_PERIODS, type StatementPeriods } from '@bahi/core/parties';

import { useStatementPeriods } from '../hooks/useKhata';
import { useStatementPdf } from '../hooks/useStatementPdf';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

function StatementDates({
  party,
  periods,
}: {
  party: Saved<Party>;
  periods: StatementPeriods;
}): ReactNode {
  const t = useText();
  const pdf = usePdf();
  const statementFor = useStatementPdf(party);
  const [period, setPeriod] = useState(periods.thisYear);
  const options = STATEMENT_PERIODS.map((value) => ({
    value,
    label: t(`parties.statement.periods.${value}`),
  }));

  return (
    <>
      <Chips
        label={party.name}
        options={options}
        value={STATEMENT_PERIODS.find((name) => periods[name] === period)}
        onChange={(name) => setPeriod(periods[name])}
      />
      <Pair>
        <DateInput
          label={t('common.from')}
          value={period.from}
          onChange={(from) => setPeriod({ ...period, from })}
        />
        <DateInput
          label={t('common.to')}
          value={period.to}
          onChange={(to) => setPeriod({ ...period, to })}
        />
      </Pair>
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
    </>
  );
}

export function StatementSheet({
  party,
  onClose,
}: {
  party: Saved<Party>;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const query = useStatementPeriods(party.id);
  return (
    <Sheet title={t('parties.statement.title')} onClose={onClose}>
      <Loaded query={query}>
        {(periods) => <StatementDates party={party} periods={periods} />}
      </Loaded>
    </Sheet>
  );
}
