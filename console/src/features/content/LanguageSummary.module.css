.summary {
  display: flex;
  gap: 4px;
}

.language {
  width: 28px;
  border: 1px solid transparent;
  border-radius: 6px;
  font-size: 11px;
  font-weight: 700;
  line-height: 20px;
  text-align: center;
  text-transform: uppercase;
}

.complete {
  background: var(--color-tint);
  color: var(--color-primary);
}

.partial {
  border: 1px dashed var(--color-warning-text);
  background: var(--color-warning-tint);
  color: var(--color-warning-text);
}

.missing {
  border: 1px dashed var(--color-control-border);
  color: var(--color-muted-text);
  font-weight: 400;
}
