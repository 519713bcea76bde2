.page {
  --edge: 24px;
  --aside: 340px;

  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

@media (width < 80em) {
  .page {
    --edge: 16px;
    --aside: 312px;
  }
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
  padding: 4px var(--edge) var(--edge);
}

:where(.body > *, .column > *) {
  flex-shrink: 0;
}

.split {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) var(--aside);
  gap: 12px;
  min-height: 260px;
}
