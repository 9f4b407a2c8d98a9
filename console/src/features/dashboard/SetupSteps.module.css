.steps {
  display: grid;
  gap: 4px;
  padding: 0;
}

.step {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 14px 16px;
  border-radius: var(--radius-card);
}

.step[aria-current='step'] {
  background: var(--color-tint);
}

.number {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 2px solid var(--color-control-border);
  border-radius: 50%;
  color: var(--color-muted-text);
  font-weight: 700;
}

.step[aria-current='step'] .number {
  border-color: var(--color-primary);
  color: var(--color-primary);
}

.number[data-done='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.text {
  flex: 1 1 240px;
}
