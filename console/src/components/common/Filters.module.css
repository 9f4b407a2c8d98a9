.search {
  position: relative;
  display: flex;
  flex: 1 1 220px;
  align-items: center;
  max-height: var(--control-height);
}

.search svg {
  position: absolute;
  left: 14px;
  color: var(--color-muted-text);
}

.search input {
  width: 100%;
  height: var(--control-height);
  padding: 0 16px 0 42px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-pill);
  background: var(--color-card);
}

.search input::placeholder {
  color: var(--color-muted-text);
}

.chipGroup {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-card);
  font-size: 14px;
  font-weight: 500;
  cursor: pointer;
}

.chip:hover {
  background: var(--color-tint);
}

.chip[aria-pressed='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 28px;
  min-height: 36px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
}
