import { type ReactElement, type ReactNode, useState } from 'react';

import { nameSpellings, searchWords } from '@bahi/core/text';

import { PickerList, PickerRow } from './PickerList';
import { type Action, Button } from '../Button';
import { Column } from '../layout/Stacks';
import { Sheet } from '../sheet/Sheet';

import type { ChoiceProps, Option } from './option';

/** A list this short is quicker to read than to search. */
const SHORT_LIST = 10;

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderRow: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({
  options,
  renderRow,
}: SearchableOptionsProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matches = options.filter(({ label, hint = '' }) =>
    words.every((word) => nameSpellings(`${label} ${hint}`).includes(word)),
  );
  return (
    <PickerList
      search={search}
      onSearch={setSearch}
      rows={matches}
      keyOf={(option) => String(option.value)}
      renderRow={renderRow}
    />
  );
}

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  addNew?: Action;
  onClose: () => void;
}

/** Picks one of some options, and closes itself. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  addNew,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function closeAnd(act: () => unknown): unknown {
    onClose();
    return act();
  }

  function renderRow(option: Option<Value>): ReactElement {
    return (
      <PickerRow
        key={String(option.value)}
        label={option.label}
        hint={option.hint}
        selected={option.value === value}
        onPress={() => closeAnd(() => onChange(option.value))}
      />
    );
  }

  const isShort = options.length <= SHORT_LIST;
  const footer = addNew && (
    <Button
      variant="tinted"
      icon="add"
      label={addNew.label}
      onPress={() => closeAnd(addNew.onPress)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={isShort} footer={footer}>
      {isShort ? (
        <Column gap="none">{options.map(renderRow)}</Column>
      ) : (
        <SearchableOptions options={options} renderRow={renderRow} />
      )}
    </Sheet>
  );
}
