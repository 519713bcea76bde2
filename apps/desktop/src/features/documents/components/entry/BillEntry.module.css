.entry {
  display: grid;
  flex: 1 1 0;
  grid-template:
    'head save' auto
    'lines save' minmax(200px, 1fr)
    'keys keys' auto
    / minmax(0, 1fr) calc(var(--aside) - 44px);
  gap: 12px;
  min-height: 0;
  margin-bottom: calc(12px - var(--edge));
}

.head {
  grid-area: head;
}

.save {
  display: flex;
  flex-direction: column;
  grid-area: save;
  gap: 8px;
  overflow-y: auto;
}

.save > * {
  flex-shrink: 0;
}

.save button {
  text-align: left;
}

.keys {
  display: flex;
  flex-wrap: wrap;
  grid-area: keys;
  gap: 0 4px;
}

/* The key comes first, drawn as a keycap. */
.key [data-position='right'] {
  order: -1;
  margin: 0 6px 0 0;
  padding: 0 5px;
  border: 1px solid var(--border);
  border-radius: 5px;
  background: var(--card);
  color: var(--text);
}
