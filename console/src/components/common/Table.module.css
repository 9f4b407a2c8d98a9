.scrollArea {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 8px 12px;
  text-align: start;
}

.table :is(th, td):first-child {
  padding-left: 4px;
}

.table th {
  color: var(--color-muted-text);
  font-size: 13px;
  font-weight: 600;
}

.table td {
  height: 52px;
  border-top: 1px solid var(--color-border);
}

.table tbody tr:hover {
  background: var(--color-page);
}

.table [data-width='fit'] {
  width: 1%;
  white-space: nowrap;
}
