label.largeZone {
  min-height: 280px;
}

label.compactZone {
  grid-auto-flow: column;
  align-items: center;
  gap: 4px 12px;
  min-height: 52px;
  padding-block: 8px;
}

.tracks {
  display: grid;
  gap: 8px;
  max-height: 280px;
  overflow-y: auto;
}

.track {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0 12px;
  padding: 8px 12px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  overflow-wrap: anywhere;
  cursor: pointer;
}

.track input {
  grid-row: span 2;
  width: 18px;
  height: 18px;
  margin: 0;
}

.track:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-tint);
}

.track:has(:disabled) {
  color: var(--color-muted-text);
  cursor: not-allowed;
}
