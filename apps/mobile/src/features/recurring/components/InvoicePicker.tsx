import { type ReactNode, useState } from 'react';

import { Loaded, PickerList, PickerRow, Sheet } from '@/components';
import { useBooksPages } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { listBills } from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

interface InvoicePickerProps {
  onPick: (invoiceId: string) => void;
  onClose: () => void;
}

function InvoiceList({ onPick }: Pick<InvoicePickerProps, 'onPick'>): ReactNode {
  const [search, setSearch] = useState('');
  const invoices = useBooksPages(['invoicesToRepeat', search], (books, page) =>
    listBills(books, { search, kinds: ['invoice'] }, page),
  );

  return (
    <Loaded query={invoices}>
      {(rows) => (
        <PickerList
          search={search}
          onSearch={setSearch}
          rows={rows.filter((invoice) => invoice.partyName !== '' && invoice.state === 'issued')}
          keyOf={(invoice) => invoice.id}
          onEndReached={invoices.loadMore}
          renderRow={(invoice) => (
            <PickerRow
              label={invoice.partyName}
              hint={dotted(invoice.number, formatDay(invoice.date))}
              value={formatRupees(invoice.total)}
              onPress={() => onPick(invoice.id)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

/** Picks one of the invoices issued to a customer. */
export function InvoicePicker({ onPick, onClose }: InvoicePickerProps): ReactNode {
  const t = useText();
  return (
    <Sheet title={t('recurring.chooseInvoice')} onClose={onClose} scroll={false}>
      <InvoiceList onPick={onPick} />
    </Sheet>
  );
}
