.panel {
  flex: 1 1 260px;
}

.action {
  height: auto;
  min-height: 38px;
  padding: 6px 8px;
  font-weight: 500;
}

.label {
  flex: 1;
  line-height: 1.25;
  text-align: left;
  white-space: normal;
}
