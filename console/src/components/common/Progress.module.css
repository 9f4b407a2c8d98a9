.progress {
  display: grid;
  gap: 6px;
}

.caption {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 14px;
  overflow-wrap: anywhere;
}

.progress progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  appearance: none;
  background: var(--color-border);
}

.progress progress::-webkit-progress-bar {
  background: var(--color-border);
}

.progress progress::-webkit-progress-value {
  background: var(--color-primary);
  transition: width 200ms;
}

.progress progress::-moz-progress-bar {
  background: var(--color-primary);
}
