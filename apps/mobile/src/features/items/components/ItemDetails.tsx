import { Card, FigureRow } from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { itemFacts } from '@bahi/core/items';

import type { ItemStock } from '@bahi/core/stock';
import type { ReactNode } from 'react';

export function ItemDetails({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const chargesGst = useBusiness().data?.scheme === 'regular';

  return (
    <Card>
      {itemFacts(stock, chargesGst, t).map((fact) => (
        <FigureRow key={fact.label} {...fact} />
      ))}
    </Card>
  );
}
