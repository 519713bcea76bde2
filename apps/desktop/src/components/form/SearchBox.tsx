import { Kbd, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { type KeyboardEvent, type ReactNode, useRef } from 'react';
import { IoSearch } from 'react-icons/io5';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

function stepIntoTable(event: KeyboardEvent): void {
  if (event.key !== 'ArrowDown') return;
  event.preventDefault();
  document.querySelector<HTMLElement>('main tr[tabindex]')?.focus();
}

/** "/" comes here from anywhere on the page, and the down arrow goes on to the first row found. */
export function SearchBox({ placeholder, value, onChange }: SearchBoxProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  useHotkeys([['/', () => input.current?.select()]]);

  return (
    <TextInput
      ref={input}
      type="search"
      flex="1 1 200px"
      maw={300}
      aria-label={placeholder}
      placeholder={placeholder}
      leftSection={<IoSearch size={16} aria-hidden />}
      rightSection={value === '' && <Kbd size="xs">/</Kbd>}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={stepIntoTable}
    />
  );
}
