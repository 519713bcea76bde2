import { IoCheckmarkCircleOutline, IoDownloadOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Navigate, useSearchParams } from 'react-router';

import {
  Button,
  Card,
  confirm,
  FigureRow,
  HeroCard,
  LoadedPage,
  Notice,
  Page,
  Split,
} from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatMoney, formatRupees } from '@bahi/core/money';
import { schemesOf } from '@bahi/core/records';
import {
  canBeFiledOn,
  exportForAccountant,
  exportGstr1Json,
  exportGstr1Workbook,
  filesGstr1,
  markFiled,
  periodText,
  periodToFile,
  reopenPeriod,
  returnPeriodSchema,
  type ReturnReview,
  reviewReturn,
} from '@bahi/core/reports';

import { CheckCard } from '../components/CheckCard';
import { ReturnPeriodPicker } from '../components/ReturnPeriodPicker';
import { useExport } from '../hooks/useExport';

import type { ReactNode } from 'react';

function Filing({ period, filed, summary }: ReturnReview): ReactNode {
  const t = useText();
  const today = useToday();
  const { run, status } = useExport();
  const turnOver = useBooksAction(filed ? reopenPeriod : markFiled);
  const label = t(filed ? 'reports.gstr1.reopen' : 'reports.gstr1.markFiled');

  async function askAndTurnOver(): Promise<void> {
    const dates = filed ?? period;
    const message = t(filed ? 'reports.gstr1.reopenHint' : 'reports.gstr1.markFiledHint');
    if (await confirm({ title: periodText(dates), message, confirmLabel: label }))
      await turnOver(dates);
  }

  return (
    <>
      <HeroCard label={t('reports.lines.taxOnSales')} value={formatRupees(summary.tax)} />
      <Card>
        <Button
          icon={IoDownloadOutline}
          label={t('desktop.portalJson')}
          onClick={() => run(exportGstr1Json, period)}
        />
        <Button
          variant="default"
          icon={IoDownloadOutline}
          label={t('desktop.offlineTool')}
          onClick={() => run(exportGstr1Workbook, period)}
        />
        <Button
          variant="default"
          icon={IoDownloadOutline}
          label={t('reports.export.accountant')}
          onClick={() => run(exportForAccountant, period)}
        />
        {(filed || canBeFiledOn(today, period)) && (
          <Button variant="light" label={label} onClick={askAndTurnOver} />
        )}
        {status}
      </Card>
    </>
  );
}

function Review({ period, filed, checks, summary }: ReturnReview): ReactNode {
  const t = useText();
  const acceptChanges = useBooksAction(markFiled);

  return (
    <>
      {filed && (
        <Notice tone="good" icon={IoLockClosedOutline} message={t('reports.gstr1.filed')} />
      )}
      {checks.length === 0 && (
        <Notice tone="good" icon={IoCheckmarkCircleOutline} message={t('reports.gstr1.allClear')} />
      )}
      {checks.map((check) => (
        <CheckCard key={check.kind} check={check} period={period}>
          {check.kind === 'late' && filed && (
            <Button
              variant="light"
              ml="auto"
              label={t('reports.gstr1.markReported')}
              onClick={() => acceptChanges(filed)}
            />
          )}
        </CheckCard>
      ))}
      <Card title={t('reports.gstr1.contents')}>
        {summary.sections.map(({ section, taxable }) => (
          <FigureRow
            key={section}
            label={t(`reports.sections.${section}`)}
            value={formatMoney(taxable)}
          />
        ))}
        <FigureRow
          strong
          label={t('reports.columns.taxable')}
          value={formatMoney(summary.taxable)}
        />
      </Card>
    </>
  );
}

/** Opens on the period that is next to be filed. */
export function GstReturnScreen(): ReactNode {
  const t = useText();
  const [params, setParams] = useSearchParams();
  const chosen = returnPeriodSchema.safeParse(Object.fromEntries(params)).data;
  const query = useBooksQuery(['returnReview', chosen], async (books) =>
    reviewReturn(books, chosen ?? (await periodToFile(books))),
  );
  const business = useBusiness().data;
  if (business && !filesGstr1(schemesOf(business))) return <Navigate to="/reports" replace />;

  return (
    <LoadedPage query={query}>
      {(review) => (
        <Page
          title={t('reports.titles.gstr1')}
          subtitle={t('reports.gstr1.hint')}
          back="/reports"
          actions={
            <ReturnPeriodPicker
              period={review.period}
              onChange={(period) => setParams({ ...period }, { replace: true })}
            />
          }
        >
          <Split aside={<Filing {...review} />}>
            <Review {...review} />
          </Split>
        </Page>
      )}
    </LoadedPage>
  );
}
