import { type ReactNode, useState } from 'react';

import { Loaded, Menu, MenuRow, Screen, Text } from '@/components';
import { useText } from '@/providers/text';
import { nextNumberText, type Numbering } from '@bahi/core/documents';

import { KIND_ICONS } from '../components/kind-icons';
import { NumberingSheet } from '../components/NumberingSheet';
import { useNumbering } from '../hooks/useNumbering';

export function NumberingScreen(): ReactNode {
  const t = useText();
  const [edited, setEdited] = useState<Numbering | null>(null);

  return (
    <Screen title={t('documents.numbering.title')}>
      <Text variant="small" tone="secondary">
        {t('documents.numbering.hint')}
      </Text>
      <Loaded query={useNumbering()}>
        {(rows) => (
          <Menu>
            {rows.map((row) => (
              <MenuRow
                key={row.kind}
                icon={KIND_ICONS[row.kind]}
                label={t(`common.kinds.${row.kind}`)}
                hint={nextNumberText(row)}
                onPress={() => setEdited(row)}
              />
            ))}
          </Menu>
        )}
      </Loaded>
      {edited && <NumberingSheet current={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
