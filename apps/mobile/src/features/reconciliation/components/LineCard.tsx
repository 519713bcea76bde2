import { Button, Card, Column, IconButton, Pill, Row } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { matchLine, reopenLine, type StatementRow } from '@bahi/core/reconciliation';

import { BankLineRow } from './BankLineRow';
import { PostingLink } from './PostingLink';

import type { ReactNode } from 'react';

interface LineCardProps {
  line: StatementRow;
  onAddEntry: () => void;
  onMore: () => void;
}

function Standing({ line }: { line: StatementRow }): ReactNode {
  const t = useText();
  if (line.state === 'matched')
    return <Pill tone="good" label={t('reconciliation.states.matched')} />;
  if (line.state === 'ignored') return null;
  if (line.reopened) return <Pill tone="warning" label={t('reconciliation.reopened')} />;
  if (line.sure) return <Pill tone="good" label={t('reconciliation.sure')} />;
  if (line.postings.length > 0) return <Pill tone="warning" label={t('reconciliation.likely')} />;
  return <Pill tone="neutral" label={t('reconciliation.notInBooks')} />;
}

function Actions({ line, onAddEntry, onMore }: LineCardProps): ReactNode {
  const t = useText();
  const match = useBooksAction(matchLine);
  const reopen = useBooksAction(reopenLine);

  if (line.state !== 'unmatched') {
    const label = t(line.state === 'matched' ? 'reconciliation.unmatch' : 'common.unarchive');
    return <Button variant="plain" label={label} onPress={() => reopen(line.id)} />;
  }
  return (
    <Row gap="sm">
      {line.postings.length > 0 ? (
        <Button
          fill
          variant="tinted"
          tone="good"
          icon="checkmark"
          label={t('reconciliation.confirm')}
          onPress={() => match(line.id, line.postings, t)}
        />
      ) : (
        <Button
          fill
          variant="tinted"
          icon="add"
          label={t('reconciliation.addEntry')}
          onPress={onAddEntry}
        />
      )}
      <IconButton icon="ellipsis-vertical" label={t('common.more')} onPress={onMore} />
    </Row>
  );
}

export function LineCard(props: LineCardProps): ReactNode {
  const { line } = props;
  return (
    <Card>
      <Column gap="sm">
        <BankLineRow line={line} pill={<Standing line={line} />} />
        {line.postings.map((posting, index) => (
          <PostingLink key={index} posting={posting} />
        ))}
        <Actions {...props} />
      </Column>
    </Card>
  );
}
