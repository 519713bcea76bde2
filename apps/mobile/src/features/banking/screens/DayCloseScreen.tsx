import { type ReactNode, useState } from 'react';

import { Card, DateInput, Divider, FigureRow, HeroCard, Loaded, Screen, Text } from '@/components';
import { useBooks, useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatRupees } from '@bahi/core/money';
import { formatPhone } from '@bahi/core/text';

import { DrawerCard } from '../components/DrawerCard';
import { useDayClose } from '../hooks/useDayClose';
import { useStaffNames } from '../hooks/useStaffNames';

import type { DayClose } from '@bahi/core/banking';

function TakingsCard({ byMode, byPerson }: Pick<DayClose, 'byMode' | 'byPerson'>): ReactNode {
  const t = useText();
  const { user } = useBooks();
  const names = useStaffNames();
  if (byMode.length === 0) return null;

  function nameOf(phone: string): string {
    if (phone === user.phone) return t('banking.dayClose.you');
    return names.get(phone) || formatPhone(phone);
  }

  return (
    <Card style={{ gap: space.sm }}>
      <Text role="heading" variant="smallStrong">
        {t('banking.dayClose.byMode')}
      </Text>
      {byMode.map(({ mode, amount }) => (
        <FigureRow key={mode} label={t(`common.modes.${mode}`)} value={formatRupees(amount)} />
      ))}
      <Divider />
      <Text role="heading" variant="smallStrong">
        {t('banking.dayClose.byPerson')}
      </Text>
      {byPerson.map(({ madeBy, amount }) => (
        <FigureRow key={madeBy} label={nameOf(madeBy)} value={formatRupees(amount)} />
      ))}
    </Card>
  );
}

export function DayCloseScreen(): ReactNode {
  const t = useText();
  const [day, setDay] = useState(useToday());
  const query = useDayClose(day);

  return (
    <Screen title={t('banking.dayClose.title')}>
      <DateInput label={t('common.date')} value={day} onChange={setDay} />
      <Loaded query={query}>
        {({ takings, byMode, byPerson, drawers }) => (
          <>
            <HeroCard
              label={t('banking.dayClose.takings')}
              value={formatRupees(takings)}
              caption={t('banking.dayClose.takingsHint')}
            />
            <TakingsCard byMode={byMode} byPerson={byPerson} />
            {drawers.map((drawer) => (
              <DrawerCard key={`${drawer.id} ${day}`} drawer={drawer} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
