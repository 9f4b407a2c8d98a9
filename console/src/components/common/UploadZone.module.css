.zone {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  min-height: 100px;
  padding: 16px;
  border: 2px dashed color-mix(in srgb, var(--color-primary) 45%, transparent);
  border-radius: var(--radius-control);
  color: var(--color-muted-text);
  font-size: 14px;
  text-align: center;
  cursor: pointer;
}

.zone:hover,
.active {
  border-color: var(--color-primary);
  background: var(--color-tint);
}

.zone:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.zone:has(:disabled) {
  opacity: 0.5;
  pointer-events: none;
}
