.button,
.iconButton {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: none;
  cursor: pointer;
  transition:
    background-color 120ms,
    filter 120ms;
}

.button {
  gap: 8px;
  font-family: var(--font-heading);
  font-weight: 700;
  text-decoration: none;
}

.regular {
  min-height: 48px;
  padding: 0 24px;
  font-size: 15px;
}

.small {
  min-height: 38px;
  padding: 0 16px;
  font-size: 13px;
}

.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.danger {
  background: var(--color-danger);
  color: var(--color-background);
}

.secondary {
  border-color: var(--color-primary);
  color: var(--color-primary);
}

.text,
.dangerText {
  padding: 0 12px;
  color: var(--color-primary);
}

.dangerText {
  color: var(--color-danger);
}

.iconButton {
  width: 40px;
  height: 40px;
  padding: 0;
}

:is(.secondary, .text):hover {
  background: var(--color-tint);
}

.iconButton:hover {
  background: color-mix(in srgb, currentColor 12%, transparent);
}

.dangerText:hover {
  background: var(--color-danger-tint);
}

:is(.primary, .danger):hover,
:is(.button, .iconButton):active {
  filter: brightness(0.92);
}

:is(.button, .iconButton):disabled {
  opacity: 0.45;
  pointer-events: none;
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}

@media (pointer: coarse) {
  .small,
  .iconButton {
    min-width: 44px;
    min-height: 44px;
  }
}
