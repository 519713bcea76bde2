.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 4px 24px 24px;
  overflow-y: auto;
}

:where(.body > *) {
  flex-shrink: 0;
}
