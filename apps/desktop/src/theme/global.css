body {
  background: var(--page);
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

svg {
  flex-shrink: 0;
}

.mantine-Paper-root[data-with-border] {
  border-color: var(--divider);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
}

.mantine-SegmentedControl-root {
  background: var(--divider);
}

.mantine-SegmentedControl-label:not([data-active]) {
  color: var(--secondary);
}

[role='option'][data-combobox-selected] {
  background: var(--tint-brand);
  color: var(--text);
}
