body {
  background: var(--page);
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--placeholder) transparent;
}

svg {
  flex-shrink: 0;
}

.mantine-Paper-root[data-with-border] {
  border-color: var(--divider);
}

/* A label too long for its button takes a second line, where Mantine would cut it off. */
.mantine-Button-root {
  height: auto;
  min-height: var(--button-height);
  padding-block: 2px;
}

.mantine-Button-label {
  overflow: visible;
  line-height: 1.25;
  white-space: normal;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
}

.mantine-SegmentedControl-root {
  background: var(--divider);
}

[data-mantine-color-scheme='dark'] .mantine-SegmentedControl-indicator {
  background: var(--border);
}

.mantine-SegmentedControl-control {
  flex: auto;
  align-content: center;
}

.mantine-SegmentedControl-label {
  white-space: normal;
}

.mantine-SegmentedControl-label:not([data-active]) {
  color: var(--secondary);
}

[data-mantine-color-scheme='light'] :not(:checked) + .mantine-Switch-track {
  --switch-bg: var(--placeholder);
}

:is(.mantine-Radio-radio, .mantine-Checkbox-input):enabled:not(:checked) {
  border-color: var(--placeholder);
}

[role='option'][data-combobox-selected] {
  background: var(--tint-brand);
  color: var(--text);
}
