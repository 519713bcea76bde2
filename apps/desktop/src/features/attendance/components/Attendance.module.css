.frame {
  flex-shrink: 1;
  overflow: auto;
  scroll-padding: 52px 0 0 160px;
  border: 1px solid var(--divider);
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
}

.frame table {
  width: 100%;
  border-spacing: 0;
}

.frame :is(th, td) {
  height: 48px;
  padding: 0;
  background: var(--card);
  text-align: center;
}

.frame tr + tr > * {
  border-top: 1px solid var(--divider);
}

.frame thead {
  position: sticky;
  top: 0;
  z-index: 2;
}

.frame thead th {
  border-bottom: 1px solid var(--divider);
  color: var(--secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.25;
}

.frame thead small {
  display: block;
  min-width: 24px;
  font-size: 10px;
  font-weight: 400;
  line-height: 1.5;
  white-space: nowrap;
}

.frame th[aria-current] {
  background: var(--tint-brand);
  color: var(--brand);
}

.frame .name {
  position: sticky;
  left: 0;
  z-index: 1;
  min-width: 148px;
  max-width: 160px;
  padding: 0 4px 0 16px;
  line-height: 1.25;
  text-align: left;
  overflow-wrap: anywhere;
}

.frame tbody .name {
  font-weight: 500;
}

.frame .count {
  padding: 0 12px 0 4px;
  text-align: right;
}

.day {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 46px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  cursor: pointer;
}

.day[aria-disabled='true'] {
  cursor: default;
}

.day[aria-disabled='false']:hover {
  background: var(--tint-brand);
}

.day:focus {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

.day small {
  position: absolute;
  bottom: 0;
  color: var(--brand);
  font-size: 10px;
  font-weight: 700;
  line-height: 1.2;
}

.letter {
  display: inline-block;
  width: 22px;
  border-radius: 6px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  line-height: 22px;
  text-align: center;
}
