.badge {
  display: inline-block;
  flex: none;
  padding: 2px 9px;
  border-radius: var(--radius-pill);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.primary {
  background: var(--color-tint);
  color: var(--color-primary);
}

.neutral {
  background: var(--color-border);
  color: var(--color-text);
}

.warning {
  background: var(--color-warning-tint);
  color: var(--color-warning-text);
}

.danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}
