import { type ReactNode, useState } from 'react';

import {
  Button,
  Card,
  Column,
  confirm,
  FigureRow,
  LoadedScreen,
  Screen,
  Segments,
  showToast,
} from '@/components';
import { goBack } from '@/navigation/go-back';
import { useRouteId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { formatRupees } from '@bahi/core/money';
import {
  hasUnlikelyCharges,
  LOOK_BACK_DAYS,
  type MatchChoices,
  matchLine,
  sumMatch,
  tickedPostings,
  withToggled,
} from '@bahi/core/reconciliation';

import { BankLineRow, lineHeading } from '../components/BankLineRow';
import { PostingChecklist } from '../components/PostingChecklist';
import { useMatchChoices } from '../hooks/useReconciliation';

function MatchFooter({
  choices,
  ticked,
}: {
  choices: MatchChoices;
  ticked: ReadonlySet<string>;
}): ReactNode {
  const t = useText();
  const match = useBooksAction(matchLine);
  const postings = tickedPostings(choices, ticked);
  const sum = sumMatch(choices.line, postings);
  const { total, charges, missing } = sum;

  function confirmCharges(): Promise<boolean> {
    return confirm({
      title: t('expenses.readyMade.bankCharges'),
      message: t('reconciliation.highCharges', { amount: formatRupees(charges) }),
      confirmLabel: t('documents.warnings.confirm'),
    });
  }

  async function save(): Promise<void> {
    if (hasUnlikelyCharges(sum) && !(await confirmCharges())) return;
    await match(choices.line.id, postings, t);
    showToast(t('reconciliation.states.matched'));
    goBack();
  }

  return (
    <>
      <FigureRow strong label={t('reconciliation.chosen')} value={formatRupees(total)} />
      {charges > 0 && (
        <FigureRow
          tone="warning"
          label={t('expenses.readyMade.bankCharges')}
          value={formatRupees(charges)}
        />
      )}
      {missing > 0 && postings.length > 0 && (
        <FigureRow tone="bad" label={t('reconciliation.missing')} value={formatRupees(missing)} />
      )}
      <Button label={t('reconciliation.match')} disabled={missing > 0} onPress={save} />
    </>
  );
}

export function MatchLineScreen(): ReactNode {
  const t = useText();
  const lineId = useRouteId();
  const [daysBack, setDaysBack] = useState<number>(LOOK_BACK_DAYS[0]);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const query = useMatchChoices(lineId, daysBack);
  const reaches = LOOK_BACK_DAYS.map((days: number) => ({
    value: days,
    label: t('items.withinDays', { days }),
  }));

  return (
    <LoadedScreen query={query}>
      {(choices) => (
        <Screen
          title={t('reconciliation.findEntries')}
          subtitle={lineHeading(choices.line)}
          exit="close"
          scroll={false}
          footer={<MatchFooter choices={choices} ticked={ticked} />}
        >
          <PostingChecklist
            header={
              <Column gap="sm" style={[layout.gutter, { paddingBottom: space.sm }]}>
                <Card>
                  <BankLineRow line={choices.line} />
                </Card>
                <Segments options={reaches} value={daysBack} onChange={setDaysBack} />
              </Column>
            }
            days={choices.days}
            ticked={ticked}
            onToggle={(postings) => setTicked(withToggled(ticked, postings))}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
