.bar {
  position: sticky;
  bottom: 16px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 12px 10px 20px;
  border: 1px solid var(--color-primary);
  border-radius: var(--radius-card);
  background: var(--color-tint);
  box-shadow: 0 8px 24px rgb(0 0 0 / 15%);
}

.bar strong {
  margin-right: auto;
}
