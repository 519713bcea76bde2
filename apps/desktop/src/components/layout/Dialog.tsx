import { Modal, type ModalProps } from '@mantine/core';
import { type KeyboardEvent, type ReactNode, useEffect, useState } from 'react';

import { useText } from '@/providers/text';

import { Loaded, type LoadedProps } from '../feedback/Loaded';

/** A short window gives nearly all its height to the dialog. */
const TOP_MARGIN = 'clamp(8px, 25dvh - 152px, 64px)';

const STYLES = {
  title: { fontSize: 18, fontWeight: 600, lineHeight: 1.3 },
  header: { paddingBottom: 12 },
  // A field that takes the focus scrolls clear of the heading and the buttons, which stay put.
  content: { scrollPaddingBlock: '96px 150px' },
};

/** Mantine gives the focus back only when a modal is hidden, and ours are unmounted. */
function useReturnFocus(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    };
  }, [opener]);
}

/** Open for as long as it is mounted. Keys pressed in it never reach the page or dialog behind it. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  const t = useText();
  useReturnFocus();

  function onKeyDown(event: KeyboardEvent): void {
    // The focus trap listens for Tab on the document.
    if (event.key !== 'Tab') event.stopPropagation();
    const listIsOpen = event.target instanceof Element && event.target.matches('[data-expanded]');
    if (event.key === 'Escape' && !listIsOpen) props.onClose();
  }

  return (
    <Modal
      opened
      radius="lg"
      padding="lg"
      yOffset={TOP_MARGIN}
      closeOnEscape={false}
      closeButtonProps={{ 'aria-label': t('common.close'), tabIndex: -1 }}
      styles={STYLES}
      onKeyDown={onKeyDown}
      {...props}
    />
  );
}

/** For a dialog that starts from something in the books. Its children are the dialog. */
export function LoadedDialog<Data>({
  query,
  onClose,
  children,
}: LoadedProps<Data> & { onClose: () => void }): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return null;
  return (
    <Dialog onClose={onClose}>
      <Loaded query={query}>{children}</Loaded>
    </Dialog>
  );
}
