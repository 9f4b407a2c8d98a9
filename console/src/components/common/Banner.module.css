.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--banner-background);
  overflow-wrap: anywhere;
}

.message {
  display: flex;
  flex: 1 1 260px;
  gap: 12px;
}

.message > svg {
  margin-top: 1px;
  color: var(--banner-icon);
}

.message strong {
  display: block;
}

.info,
.success {
  --banner-background: var(--color-tint);
  --banner-icon: var(--color-primary);
}

.warning {
  --banner-background: var(--color-warning-tint);
  --banner-icon: var(--color-warning-text);
}

.danger {
  --banner-background: var(--color-danger-tint);
  --banner-icon: var(--color-danger);
}
