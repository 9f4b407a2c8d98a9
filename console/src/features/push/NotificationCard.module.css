.card {
  display: flex;
  align-items: start;
  gap: 12px;
  padding: 12px 14px;
  border: 1px solid var(--color-border);
  border-radius: 18px;
  background: var(--color-card);
  color: var(--color-text);
}

.card img {
  width: 36px;
  height: 36px;
  margin-top: 2px;
  border-radius: 9px;
}

.text {
  display: grid;
  font-size: 14px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
