.frame {
  flex-shrink: 1;
  overflow: auto;
  scroll-padding-block: 44px;
  border: 1px solid var(--divider);
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
}

/* A long table gives way to what is around it, but only so far. */
.frame:has(tr:nth-child(6)) {
  min-height: 260px;
}

.frame:not(:has(tr:nth-child(6))) {
  flex-shrink: 0;
}

.frame tr + tr {
  border-top: 1px solid var(--divider);
}

.frame :is(th, td) {
  height: 42px;
  padding: 4px 12px;
}

@media (width < 80em) {
  .frame :is(th, td) {
    padding-inline: 8px;
  }
}

/* A register has a dozen columns. It is set closer, and scrolls sideways before it wraps. */
.frame[data-wide] :where(th, td) {
  padding-inline: 6px;
}

.frame[data-wide] td {
  font-size: 13px;
  white-space: nowrap;
}

.frame :is(th, td):first-child {
  padding-left: 16px;
}

.frame :is(th, td):last-child {
  padding-right: 16px;
}

.frame th {
  background: var(--card);
  color: var(--secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  box-shadow: inset 0 -1px var(--divider);
}

.frame [data-numeric] {
  text-align: right;
}

.frame td:is([data-numeric], [data-word]) {
  white-space: nowrap;
}

.frame tr[tabindex] {
  cursor: pointer;
}

.frame tr[tabindex]:is(:hover, :focus-visible) {
  background: var(--tint-brand);
}

.frame tr:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

.frame tr[data-look] {
  font-weight: 600;
}

.frame tr[data-look='heading'] {
  background: var(--page);
}

.frame tfoot {
  position: sticky;
  bottom: 0;
  background: var(--tint-brand);
  font-weight: 700;
}
