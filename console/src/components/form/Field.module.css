.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.fieldRow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}

.label {
  font-size: 13px;
  font-weight: 600;
}

.control {
  width: 100%;
  min-height: var(--control-height);
  padding: 10px 14px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
  text-overflow: ellipsis;
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.control:disabled {
  background: var(--color-page);
  color: var(--color-muted-text);
}

textarea.control {
  min-height: calc(var(--row-count) * 1lh + 22px);
  max-height: 60vh;
  resize: vertical;
  field-sizing: content;
}

select.control {
  padding-right: 40px;
  appearance: none;
  background: var(--color-card) url('../../assets/chevron-down.svg') no-repeat right 12px center /
    18px;
}

.control[type='range'] {
  min-height: 28px;
  margin: 0;
  padding: 0;
}

.control[type='color'] {
  padding: 4px;
}

.messages {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.messages:empty {
  display: none;
}

.error {
  color: var(--color-danger);
  font-size: 13px;
  font-weight: 500;
}
