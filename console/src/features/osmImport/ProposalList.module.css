.list {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  border-top: 1px solid var(--color-border);
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  margin: 2px 0;
  padding: 4px 8px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  text-align: start;
  cursor: pointer;
}

.summary:hover,
.summary[aria-current='true'] {
  background: var(--color-tint);
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.text strong {
  font-weight: 500;
}
