import { NavLink, SimpleGrid, ThemeIcon } from '@mantine/core';
import {
  IoBusinessOutline,
  IoCalculatorOutline,
  IoCartOutline,
  IoChevronForward,
  IoCloudUploadOutline,
  IoCubeOutline,
  IoGitCompareOutline,
  IoHourglassOutline,
  IoPieChartOutline,
  IoPricetagsOutline,
  IoReaderOutline,
  IoStatsChartOutline,
  IoTodayOutline,
  IoTrendingUpOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';

import { Card, Loaded, Page } from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { useText } from '@/providers/text';
import { schemesOf } from '@bahi/core/records';
import {
  filesGstr1,
  REPORT_SUBJECTS,
  type ReportGroup,
  reportMenu,
  type ReportSubject,
} from '@bahi/core/reports';

import { AccountantCard } from '../components/AccountantCard';
import { ChangedAfterFiling } from '../components/ChangedAfterFiling';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

type Subject = ReportSubject | 'gstr1';

const TONES: Record<ReportGroup['group'], Tone> = { trade: 'brand', books: 'good', gst: 'warning' };

const ICONS: Record<Subject, IconType> = {
  sales: IoTrendingUpOutline,
  purchases: IoCartOutline,
  stock: IoCubeOutline,
  expenses: IoWalletOutline,
  outstanding: IoHourglassOutline,
  dayBook: IoTodayOutline,
  profitAndLoss: IoStatsChartOutline,
  balanceSheet: IoBusinessOutline,
  trialBalance: IoGitCompareOutline,
  gstr1: IoCloudUploadOutline,
  gstr3b: IoCalculatorOutline,
  registers: IoReaderOutline,
  taxByRate: IoPieChartOutline,
  hsnSummary: IoPricetagsOutline,
  turnover: IoCalculatorOutline,
};

function SubjectLink({ subject, tone }: { subject: Subject; tone: Tone }): ReactNode {
  const t = useText();
  const Icon = ICONS[subject];
  return (
    <NavLink
      component={Link}
      to={subject === 'gstr1' ? '/gst-return' : `/report/${REPORT_SUBJECTS[subject][0]}`}
      label={t(`reports.titles.${subject}`)}
      px="xs"
      bdrs="md"
      fw={500}
      leftSection={
        <ThemeIcon variant="light" color={tone} size={36}>
          <Icon size={20} aria-hidden />
        </ThemeIcon>
      }
      rightSection={<IoChevronForward aria-hidden />}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const t = useText();
  return (
    <Page title={t('common.tabs.reports')}>
      <ChangedAfterFiling />
      <Loaded query={useBusiness()}>
        {(shop) => (
          <SimpleGrid cols={reportMenu(schemesOf(shop)).length} spacing="sm">
            {reportMenu(schemesOf(shop)).map(({ group, subjects }) => (
              <Card key={group} title={t(`reports.groups.${group}`)}>
                <div>
                  {group === 'gst' && filesGstr1(schemesOf(shop)) && (
                    <SubjectLink subject="gstr1" tone={TONES.gst} />
                  )}
                  {subjects.map((subject) => (
                    <SubjectLink key={subject} subject={subject} tone={TONES[group]} />
                  ))}
                </div>
              </Card>
            ))}
          </SimpleGrid>
        )}
      </Loaded>
      <AccountantCard />
    </Page>
  );
}
