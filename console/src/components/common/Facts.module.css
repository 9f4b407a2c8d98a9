.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 0;
  border-top: 1px solid var(--color-border);
}

.facts dd {
  font-weight: 500;
  text-align: end;
  overflow-wrap: anywhere;
}
