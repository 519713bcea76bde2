import { type ReactNode, useState } from 'react';

import { Column, List, LoadedScreen, Screen, Text } from '@/components';
import { useRouteId } from '@/navigation/useRouteId';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatPhone } from '@bahi/core/text';

import { BookColumns } from '../components/BookRowCard';
import { KhataKeypad } from '../components/KhataKeypad';
import { KhataMenu } from '../components/KhataMenu';
import { KhataRow } from '../components/KhataRow';
import { StandingCard } from '../components/StandingCard';
import { useKhata, useStanding } from '../hooks/useKhata';

export function KhataScreen(): ReactNode {
  const t = useText();
  const partyId = useRouteId();
  const query = useStanding(partyId);
  const rows = useKhata(partyId);
  // The keypad takes half of a small screen, so it makes way for someone who scrolls to read.
  const [isReading, setIsReading] = useState(false);

  const empty = (
    <Text tone="secondary" align="center" style={{ padding: space.xl }}>
      {t('parties.khataEmptyHint')}
    </Text>
  );

  return (
    <LoadedScreen query={query}>
      {(standing) => (
        <Screen
          title={standing.party.name}
          subtitle={formatPhone(standing.party.phone) || t(`parties.types.${standing.party.type}`)}
          actions={<KhataMenu party={standing.party} />}
          footer={
            <KhataKeypad
              standing={standing}
              folded={isReading}
              onUnfold={() => setIsReading(false)}
            />
          }
          scroll={false}
        >
          <List
            query={rows}
            keyOf={(row) => row.id}
            renderRow={(row) => <KhataRow row={row} />}
            empty={empty}
            onScroll={({ nativeEvent }) => {
              if (nativeEvent.contentOffset.y > 0) setIsReading(true);
            }}
            header={
              <Column>
                <StandingCard standing={standing} />
                {!!rows.data?.length && (
                  <BookColumns went={t('parties.gave')} came={t('parties.got')} />
                )}
              </Column>
            }
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
