.row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  align-content: start;
  column-gap: 12px;
}

.row:empty {
  display: none;
}

/* A line each for label, box, error and hint, so the boxes stay level when one label wraps. */
.row > * {
  grid-row: span 4;
}

.row > :global(.mantine-InputWrapper-root) {
  display: grid;
  grid-template-rows: subgrid;
  align-items: start;
}

.row :global(.mantine-InputWrapper-label) {
  align-self: end;
}

.row :global(.mantine-SegmentedControl-label) {
  white-space: nowrap;
}
