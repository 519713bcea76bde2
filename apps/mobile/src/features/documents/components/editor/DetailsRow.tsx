import { type ReactNode, useState } from 'react';

import { Menu, MenuRow } from '@/components';
import { useText } from '@/providers/text';
import { type Editing, hasPlaceOfSupply } from '@bahi/core/documents';
import { dotted } from '@bahi/core/text';
import { stateLabel } from '@bahi/i18n';

import { DetailsSheet } from './DetailsSheet';

/** Leads to what most bills leave as it is. */
export function DetailsRow(editing: Editing): ReactNode {
  const t = useText();
  const [open, setOpen] = useState(false);
  const { bill } = editing;
  const place = `${t('documents.details.placeOfSupply')}: ${stateLabel(t, bill.placeOfSupply)}\n`;
  const filledIn = dotted(
    bill.deliveryAddress,
    bill.vehicleNumber,
    bill.ewayBillNumber,
    bill.notes,
  );

  return (
    <>
      <Menu>
        <MenuRow
          icon="options-outline"
          label={t('common.moreDetails')}
          hint={(hasPlaceOfSupply(bill) ? place : '') + (filledIn || t('documents.details.hint'))}
          onPress={() => setOpen(true)}
        />
      </Menu>
      {open && <DetailsSheet {...editing} onClose={() => setOpen(false)} />}
    </>
  );
}
