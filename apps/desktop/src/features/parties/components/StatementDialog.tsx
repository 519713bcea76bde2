import { type ReactNode, useState } from 'react';
import { IoPrintOutline } from 'react-icons/io5';

import {
  Button,
  DateInput,
  Dialog,
  FieldRow,
  Form,
  LoadedDialog,
  Segments,
  usePress,
} from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { printHtml } from '@/services/print';
import { STATEMENT_PERIODS, statementPeriods, type StatementPeriods } from '@bahi/core/parties';
import { partyStatementTable, reportHtml } from '@bahi/core/reports';

interface StatementDialogProps {
  partyId: string;
  onClose: () => void;
}

function StatementDates({
  partyId,
  periods,
  onClose,
}: StatementDialogProps & { periods: StatementPeriods }): ReactNode {
  const t = useText();
  const books = useBooks();
  const [period, setPeriod] = useState(periods.thisYear);
  const isBackwards = period.to < period.from;
  const { press, busy } = usePress(async () =>
    printHtml(reportHtml(await partyStatementTable(books, { partyId, period }, t))),
  );

  return (
    <Dialog title={t('parties.statement.title')} size="lg" onClose={onClose}>
      <Form onSubmit={press}>
        <Segments
          options={STATEMENT_PERIODS.map((value) => ({
            value,
            label: t(`parties.statement.periods.${value}`),
          }))}
          value={STATEMENT_PERIODS.find((name) => periods[name] === period)}
          onChange={(name) => setPeriod(periods[name])}
        />
        <FieldRow>
          <DateInput
            label={t('common.from')}
            value={period.from}
            onChange={(from) => setPeriod({ ...period, from })}
          />
          <DateInput
            label={t('common.to')}
            value={period.to}
            error={isBackwards && t('parties.problems.periodBackwards')}
            onChange={(to) => setPeriod({ ...period, to })}
          />
        </FieldRow>
        <Button
          type="submit"
          ml="auto"
          mt="xs"
          icon={IoPrintOutline}
          label={t('desktop.printOrPdf')}
          loading={busy}
          disabled={isBackwards}
          data-autofocus
        />
      </Form>
    </Dialog>
  );
}

export function StatementDialog({ partyId, onClose }: StatementDialogProps): ReactNode {
  const query = useBooksQuery(['statementPeriods', partyId], (books) =>
    statementPeriods(books, partyId),
  );
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(periods) => <StatementDates partyId={partyId} periods={periods} onClose={onClose} />}
    </LoadedDialog>
  );
}
