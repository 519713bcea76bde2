import { useNavigate } from 'react-router';

import { type Column, DataTable } from '@/components';
import { reportPage } from '@/navigation/links';
import { useOpenRecord } from '@/navigation/useOpenRecord';
import { cellText, isNumeric, type ReportRow, type ReportTable } from '@bahi/core/reports';

import type { ReactNode } from 'react';

interface ReportViewProps {
  table: Pick<ReportTable, 'title' | 'columns' | 'rows' | 'totals'>;
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** Draws the table model that PDFs and workbooks are also made from. */
export function ReportView({ table, ...props }: ReportViewProps): ReactNode {
  const navigate = useNavigate();
  const records = useOpenRecord();
  const columns = table.columns.map(({ title, type }, index): Column<ReportRow> => ({
    title,
    // The first column names the row and carries the headings, even where it holds rates.
    numeric: index > 0 && isNumeric(type),
    width: type === 'date' ? 120 : undefined,
    cell: (row) => cellText(row.cells[index], type),
    total: cellText(table.totals?.[index], type),
  }));

  function open({ link }: ReportRow): unknown {
    return (
      link &&
      ('report' in link ? navigate(reportPage(link.report, link.period)) : records.onOpen(link))
    );
  }

  return (
    <DataTable
      {...props}
      label={table.title}
      columns={columns}
      rows={table.rows}
      keyOf={(_row, index) => index}
      lookOf={(row) => row.style}
      opens={({ link }) => !!link && ('report' in link || records.opens(link))}
      onOpen={open}
    />
  );
}
