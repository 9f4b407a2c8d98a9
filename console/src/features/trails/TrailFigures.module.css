.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
}

.figures > div {
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--color-tint);
}

.figures dt {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-muted-text);
  font-size: 13px;
}

.figures dd {
  font-family: var(--font-heading);
  font-size: 20px;
  font-weight: 700;
}
