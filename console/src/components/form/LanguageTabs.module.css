.tabList {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: -8px;
  border-bottom: 1px solid var(--color-border);
}

.tab {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.tab[aria-selected='true'] {
  box-shadow: inset 0 -3px var(--color-primary);
  font-weight: 600;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-top: 16px;
  outline: none;
}

.complete {
  color: var(--color-success);
}

.partial,
.missing {
  color: var(--color-warning-text);
}

.invalid {
  color: var(--color-danger);
}
