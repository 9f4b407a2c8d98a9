.metrics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
}

.metrics > div {
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--color-tint);
}

.metrics dt {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-muted-text);
  font-size: 13px;
}

.metrics dd {
  font-family: var(--font-heading);
  font-size: 20px;
  font-weight: 700;
}
