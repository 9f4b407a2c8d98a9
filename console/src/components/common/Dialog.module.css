.dialog {
  width: min(500px, 100vw - 32px);
  padding: 28px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-card);
  color: inherit;
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
  overflow-wrap: anywhere;
  white-space: normal;
}

.dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.dialog::backdrop {
  background: rgb(6 24 24 / 55%);
}

.dialog > h2 {
  font-size: 20px;
}

.actions {
  justify-content: flex-end;
  margin-top: 8px;
}
