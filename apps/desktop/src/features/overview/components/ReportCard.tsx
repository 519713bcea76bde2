import { Group, Text } from '@mantine/core';
import { useNavigate } from 'react-router';

import { Button, Card, Loaded } from '@/components';
import { ReportChart } from '@/features/reports/components/ReportChart';
import { reportPage } from '@/navigation/links';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { openReport, type ReportChoice } from '@bahi/core/reports';
import { dotted } from '@bahi/core/text';

import type { ReactNode } from 'react';

const CHART_HEIGHT = 270;

/** A report's headline and chart, without its rows. */
export function ReportCard({ name, period }: ReportChoice): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const query = useBooksQuery(['reportHead', name, period], (books) =>
    openReport(books, { name, period }, t),
  );

  return (
    <Card
      h="100%"
      title={t(`reports.titles.${name}`)}
      actions={
        <Button
          variant="subtle"
          size="compact-sm"
          label={t('common.seeAll')}
          onClick={() => navigate(reportPage(name, period))}
        />
      }
    >
      <Loaded query={query}>
        {({ headline, chart, subtitles }) => (
          <>
            <Group gap="0 8px" align="baseline" mt={-8}>
              <Text size="lg" fw={700}>
                {formatRupees(headline.amount)}
              </Text>
              <Text size="xs" c="dimmed">
                {dotted(subtitles[0], headline.caption)}
              </Text>
            </Group>
            {chart && <ReportChart chart={chart} height={CHART_HEIGHT} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
