.shell {
  display: flex;
  height: 100vh;
  min-width: 960px;
}

.sidebar {
  display: flex;
  flex: 0 0 228px;
  flex-direction: column;
  gap: 2px;
  padding: 12px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
  background: var(--card);
}

.sidebar > * {
  flex-shrink: 0;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  padding: 4px 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--secondary);
  font-weight: 500;
  line-height: 1.25;
  text-decoration: none;
}

.link[href$='/sync'] {
  font-size: var(--mantine-font-size-xs);
}

.link:hover {
  background: var(--page);
}

.link:focus-visible {
  outline: 2px solid var(--brand);
}

.link[aria-current] {
  background: var(--tint-brand);
  color: var(--brand);
  font-weight: 600;
}
