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

/* In a short window the links close up before the sidebar scrolls. */
.link {
  display: flex;
  flex: 0 1 40px;
  align-items: center;
  gap: 12px;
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

@media (width < 80em) {
  .sidebar {
    flex-basis: auto;
    align-items: center;
    padding-inline: 8px;
  }

  .link {
    padding-inline: 10px;
  }
}
