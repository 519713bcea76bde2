import { Combobox, Group, Text, TextInput, type TextInputProps, useCombobox } from '@mantine/core';
import { type KeyboardEvent, type ReactNode, type Ref, useEffect, useId, useState } from 'react';
import { IoAdd } from 'react-icons/io5';

import { useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';

import { showError } from '../feedback/toast';

import type { Books } from '@bahi/core/books';

const ADD_NEW = 'new';

export interface LookupInputProps extends Omit<TextInputProps, 'value' | 'onChange' | 'type'> {
  /** The name of what is chosen now. It shows while nothing is being typed. */
  chosen?: string;
  ref?: Ref<HTMLInputElement>;
}

interface LookupProps<Row> extends LookupInputProps {
  find: (books: Books, search: string) => Promise<Row[]>;
  hintOf: (row: Row) => string;
  onPick: (row: Row) => unknown;
  addNew?: { label: string; onAdd: (searched: string) => unknown };
}

/**
 * Finds a record as its name is typed, and Enter or Tab picks the first. While nothing is typed
 * or highlighted, they go to `onKeyDown` like any other key.
 */
export function Lookup<Row extends { id: string; name: string }>({
  chosen = '',
  find,
  hintOf,
  onPick,
  addNew,
  onKeyDown,
  ...input
}: LookupProps<Row>): ReactNode {
  const t = useText();
  const books = useBooks();
  const combobox = useCombobox();
  const { dropdownOpened, selectFirstOption } = combobox;
  const [typed, setTyped] = useState<string | null>(null);
  const search = typed ?? '';

  const { data } = useBooksQuery(['lookup', useId(), search, dropdownOpened], async () => ({
    search,
    rows: dropdownOpened ? await find(books, search) : null,
  }));
  const rows = data?.rows;

  useEffect(() => {
    if (data?.search) selectFirstOption();
  }, [data, selectFirstOption]);

  function finish(): void {
    setTyped(null);
    combobox.resetSelectedOption();
    combobox.closeDropdown();
  }

  async function pick(finding: Row | undefined | Promise<Row | undefined>): Promise<void> {
    finish();
    const row = await finding;
    if (row) await onPick(row);
    else if (addNew) await addNew.onAdd(search);
    else type(search);
  }

  function type(text: string): void {
    setTyped(text);
    combobox.openDropdown();
  }

  function pressKey(event: KeyboardEvent<HTMLInputElement>): void {
    const picks = event.key === 'Enter' || (event.key === 'Tab' && !event.shiftKey);
    const isChoosing = search !== '' || combobox.getSelectedOptionIndex() >= 0;
    if (!picks || !dropdownOpened || !isChoosing) return onKeyDown?.(event);

    event.preventDefault();
    event.stopPropagation();
    // A scanner, or a quick typist, presses Enter before the list has caught up.
    if (data?.search !== search || combobox.getSelectedOptionIndex() < 0) {
      pick(find(books, search).then(([first]) => first)).catch(showError);
    } else if (event.key === 'Tab') {
      combobox.clickSelectedOption();
    }
  }

  return (
    <Combobox
      store={combobox}
      position="bottom-start"
      shadow="md"
      keepMounted={false}
      onOptionSubmit={(id) => pick(rows?.find((row) => row.id === id)).catch(showError)}
    >
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...input}
          value={typed ?? chosen}
          onChange={(event) => type(event.target.value)}
          onKeyDown={pressKey}
          onClick={() => combobox.openDropdown()}
          onFocus={(event) => event.target.select()}
          onBlur={finish}
        />
      </Combobox.Target>
      <Combobox.Dropdown miw={400} hidden={!rows}>
        <Combobox.Options>
          {rows?.map((row) => (
            <Combobox.Option key={row.id} value={row.id}>
              <Group justify="space-between" wrap="nowrap">
                {row.name}
                <Text size="xs" c="dimmed" flex="none">
                  {hintOf(row)}
                </Text>
              </Group>
            </Combobox.Option>
          ))}
          {rows?.length === 0 && <Combobox.Empty>{t('common.noMatch')}</Combobox.Empty>}
          {addNew && (
            <Combobox.Option value={ADD_NEW}>
              <Group gap={4} c="var(--brand)" fw={600}>
                <IoAdd size={18} aria-hidden />
                {addNew.label}
              </Group>
            </Combobox.Option>
          )}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}

/** As many as a lookup lists. Typing more letters finds the rest. */
export const LOOKUP_PAGE = { offset: 0, limit: 8 };
