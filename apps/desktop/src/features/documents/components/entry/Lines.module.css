.lines {
  grid-area: lines;
  overflow: auto;
  scroll-padding-block: 48px 72px;
  border: 1px solid var(--divider);
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
}

.lines table {
  width: 100%;
  min-width: 620px;
  border-collapse: collapse;
  table-layout: fixed;
}

.lines :is(th, td) {
  padding: 5px 4px;
  text-align: right;
  overflow-wrap: anywhere;
}

.lines :is(th, td):first-child {
  padding-left: 16px;
  text-align: left;
}

.lines .unit {
  padding-left: 8px;
  text-align: left;
}

.lines td:last-child {
  padding-inline: 0 8px;
}

.lines th {
  position: sticky;
  top: 0;
  z-index: 1;
  height: 38px;
  background: var(--card);
  color: var(--secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  box-shadow: inset 0 -1px var(--divider);
}

.lines tbody tr {
  border-bottom: 1px solid var(--divider);
}

.lines tbody tr:focus-within {
  background: var(--tint-brand);
}

.box {
  width: 100%;
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-align: inherit;
}

select.box {
  padding: 0 2px;
}

.box:focus {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}

.box[aria-invalid='true'] {
  outline: 2px solid var(--bad);
  outline-offset: -1px;
}

/* It is wider than its column, and runs on under the columns to the right. */
.error {
  color: var(--bad);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.lines tr:has(.error) td {
  vertical-align: baseline;
}

.remark {
  color: var(--secondary);
  font-size: var(--mantine-font-size-xs);
}

.remark[data-tone='bad'] {
  color: var(--bad);
}

.remark[data-tone='warning'] {
  color: var(--warning);
}

.foot {
  position: sticky;
  bottom: 0;
  left: 0;
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  background: var(--card);
}
