.preview {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  margin: 0;
  padding: 14px 16px 0;
  border-radius: var(--radius-card);
  background: var(--color-tint);
}

.phone {
  flex: 1;
  width: min(100%, 320px);
  padding: 24px 10px 32px;
  border: 6px solid #1d2226;
  border-bottom: 0;
  border-radius: 36px 36px 0 0;
  background: linear-gradient(#0b4f52, #2bb5a8);
}

.clock {
  display: block;
  margin-bottom: 12px;
  color: #fff;
  font-family: var(--font-heading);
  font-size: 48px;
  text-align: center;
}
