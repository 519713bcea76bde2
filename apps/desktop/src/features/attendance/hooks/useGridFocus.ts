import { type KeyboardEvent, useState } from 'react';

interface Place {
  row: number;
  column: number;
}

interface GridFocus {
  /** For the table's body. */
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => void;
  /** For the button in each cell. */
  cellProps: (place: Place) => { tabIndex: number; onFocus: () => void };
}

/** Makes a grid of buttons one Tab stop, in which the arrow keys, Home and End move. */
export function useGridFocus(rows: number, columns: number, firstColumn: number): GridFocus {
  const [focused, setFocused] = useState<Place>({ row: 0, column: firstColumn });
  const row = Math.min(focused.row, rows - 1);
  const { column } = focused;

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const moves: Record<string, Place> = {
      ArrowUp: { row: row - 1, column },
      ArrowDown: { row: row + 1, column },
      ArrowLeft: { row, column: column - 1 },
      ArrowRight: { row, column: column + 1 },
      Home: { row, column: 0 },
      End: { row, column: columns - 1 },
    };
    const next = moves[event.key];
    if (!next || event.altKey) return;

    event.preventDefault();
    event.currentTarget.children[next.row]?.querySelectorAll('button')[next.column]?.focus();
  }

  return {
    onKeyDown,
    cellProps: (place) => ({
      tabIndex: place.row === row && place.column === column ? 0 : -1,
      onFocus: () => setFocused(place),
    }),
  };
}
