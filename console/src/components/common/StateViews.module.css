.messageView {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 440px;
  margin: 0 auto;
  padding: 32px 16px;
  text-align: center;
}

.icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--color-tint);
  color: var(--color-primary);
}

.skeleton {
  display: grid;
  gap: 12px;
}

.skeleton span {
  height: 56px;
  border-radius: var(--radius-control);
  background: var(--color-border);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  from {
    opacity: 0.3;
  }
  to {
    opacity: 0.7;
  }
}
