.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.body,
.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
}

.body {
  padding: 4px 24px 24px;
}

:where(.body > *, .column > *) {
  flex-shrink: 0;
}

.split {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 340px;
  gap: 12px;
  min-height: 260px;
}
