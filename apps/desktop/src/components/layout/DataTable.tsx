import { Table } from '@mantine/core';

import { Card } from './Card';
import classes from './DataTable.module.css';
import { Loaded } from '../feedback/Loaded';

import type { PagedQuery, Query } from '@/providers/queries';
import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';

const ROOMY_COLUMNS = 9;

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Set to the right, on one line. */
  numeric?: boolean;
  width?: number | string;
  /** Stays in sight under the column. */
  total?: ReactNode;
}

interface TableProps<Row> {
  label: string;
  /** `false` leaves one out. */
  columns: (Column<Row> | false)[];
  keyOf: (row: Row, index: number) => string | number;
  /** On a click or Enter. The arrow keys move between the rows that open. */
  onOpen?: (row: Row) => unknown;
  opens?: (row: Row) => boolean;
  lookOf?: (row: Row) => 'heading' | 'total' | undefined;
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
}

function moveOrOpen(event: KeyboardEvent<HTMLElement>): void {
  const rows = [...event.currentTarget.querySelectorAll<HTMLElement>('tr[tabindex]')];
  const index = rows.findIndex((row) => row === event.target);
  if (index < 0) return;

  if (event.key === 'ArrowDown') rows[index + 1]?.focus();
  else if (event.key === 'ArrowUp') rows[index - 1]?.focus();
  else if (event.key === 'Enter') rows[index]?.click();
  else return;
  event.preventDefault();
}

/** Not on a control in the row, nor in a menu or dialog that one has opened. */
function isOnRowItself({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element && target.closest('tr, a, button, input, label') === currentTarget
  );
}

/** A single word, such as a bill's number, is not broken at its hyphen. */
function Cell({ numeric, children }: { numeric?: boolean; children: ReactNode }): ReactNode {
  const isWord = typeof children === 'string' && !children.includes(' ');
  return (
    <td data-numeric={numeric || undefined} data-word={isWord || undefined}>
      {children}
    </td>
  );
}

export function DataTable<Row>({
  label,
  columns: given,
  rows,
  keyOf,
  onOpen,
  opens = () => true,
  lookOf,
  empty,
  onEndReached,
}: TableProps<Row> & { rows: readonly Row[]; onEndReached?: () => void }): ReactNode {
  if (rows.length === 0 && empty) return <Card>{empty}</Card>;

  const columns = given.filter((column) => column !== false);
  const tabStop = rows.findIndex(opens);

  function watchLastRow(row: HTMLTableRowElement): () => void {
    const observer = new IntersectionObserver(
      ([entry]) => entry?.isIntersecting && onEndReached?.(),
    );
    observer.observe(row);
    return () => observer.disconnect();
  }

  function cells(content: (column: Column<Row>) => ReactNode): ReactNode {
    return columns.map((column, index) => (
      <Cell key={index} numeric={column.numeric}>
        {content(column)}
      </Cell>
    ));
  }

  return (
    <div className={classes.frame} data-wide={columns.length > ROOMY_COLUMNS || undefined}>
      <Table aria-label={label} stickyHeader>
        <Table.Thead>
          <tr>
            {columns.map(({ title, numeric, width }, index) => (
              <Table.Th key={index} w={width} data-numeric={numeric || undefined}>
                {title}
              </Table.Th>
            ))}
          </tr>
        </Table.Thead>
        <tbody onKeyDown={moveOrOpen}>
          {rows.map((row, index) => (
            <tr
              key={keyOf(row, index)}
              ref={index === rows.length - 1 ? watchLastRow : undefined}
              data-look={lookOf?.(row)}
              {...(onOpen &&
                opens(row) && {
                  tabIndex: index === tabStop ? 0 : -1,
                  onClick: (event) => isOnRowItself(event) && onOpen(row),
                })}
            >
              {cells((column) => column.cell(row))}
            </tr>
          ))}
        </tbody>
        {columns.some((column) => column.total) && (
          <tfoot>
            <tr>{cells((column) => column.total)}</tr>
          </tfoot>
        )}
      </Table>
    </div>
  );
}

/** A table of what a query reads. A paged one reads on as its end comes into sight. */
export function QueryTable<Row>({
  query,
  ...table
}: TableProps<Row> & { query: Query<Row[]> & Partial<PagedQuery<Row>> }): ReactNode {
  return (
    <Loaded query={query}>
      {(rows) => <DataTable {...table} rows={rows} onEndReached={query.loadMore} />}
    </Loaded>
  );
}
