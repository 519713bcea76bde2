import { IoPrintOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';

import { Button, Loaded, LoadedPage, Notice, Page, Segments, Split } from '@/components';
import { useText } from '@/providers/text';
import { lacksSupplierBill } from '@bahi/core/documents';
import { isRoll, PAPER_SIZES } from '@bahi/core/printing';

import { BillPaper } from '../components/BillPaper';
import { ShortcutButton } from '../components/ShortcutButton';
import { StandingPanel } from '../components/StandingPanel';
import { type BillInView, useBillInView } from '../hooks/useBills';
import { useBillPaper, usePaperSize, usePrintBill } from '../hooks/usePaper';
import { entryLink } from '../links';

import type { ReactNode } from 'react';

const SIZE_OPTIONS = PAPER_SIZES.map((size) => ({ value: size, label: size }));

function BillPage({ document, standing }: BillInView): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { id, kind, party } = document;
  const [size, setSize] = usePaperSize(kind);
  const paper = useBillPaper(id, size);
  const print = usePrintBill();
  const hasCopies = !isRoll(size) && (paper.data?.copies ?? 0) > 1;

  const printing = (
    <>
      {hasCopies && (
        <Button
          variant="default"
          label={t('printing.preview.printCopies')}
          onClick={() => print(id, size, { allCopies: true })}
        />
      )}
      <Segments
        label={t('printing.labels.paper')}
        options={SIZE_OPTIONS}
        value={size}
        onChange={setSize}
      />
      <ShortcutButton
        keys="Ctrl+P"
        icon={IoPrintOutline}
        label={t('common.print')}
        onClick={() => print(id, size)}
      />
    </>
  );

  return (
    <Page
      title={`${t(`common.kinds.${kind}`)} ${standing.number}`}
      subtitle={party?.name}
      back="/bills"
      actions={printing}
    >
      {lacksSupplierBill(document) && (
        <Notice
          tone="warning"
          message={t('documents.actions.addSupplierNumber')}
          action={{ label: t('common.edit'), onClick: () => navigate(entryLink({ id })) }}
        />
      )}
      <Split aside={<StandingPanel document={document} standing={standing} />}>
        <Loaded query={paper}>{(printable) => <BillPaper {...printable} />}</Loaded>
      </Split>
    </Page>
  );
}

export function BillScreen(): ReactNode {
  const { id = '' } = useParams();
  return <LoadedPage query={useBillInView(id)}>{(bill) => <BillPage {...bill} />}</LoadedPage>;
}
