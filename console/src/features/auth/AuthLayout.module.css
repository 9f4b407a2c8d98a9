.layout {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100dvh;
}

.brand {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 56px 56px 0;
  background: var(--color-inverse-surface);
  color: var(--color-on-inverse-surface);
  font-size: 28px;
}

.brand p {
  max-width: 16em;
  margin-top: auto;
  font-family: var(--font-heading);
  font-size: 32px;
  font-weight: 700;
  line-height: 1.3;
}

.landscape {
  max-height: 56dvh;
  margin: auto -56px 0;
  width: calc(100% + 112px);
  object-fit: cover;
  object-position: top;
}

.main {
  position: relative;
  display: grid;
  place-items: center;
  padding: 64px 24px;
  background: var(--color-background);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(380px, 100%);
}

.content h1 {
  margin-bottom: -8px;
  font-size: 28px;
}

.languageSwitch {
  position: absolute;
  top: 16px;
  right: 16px;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 0;
  border-radius: var(--radius-pill);
  background: none;
  color: var(--color-muted-text);
  cursor: pointer;
}

.languageSwitch:hover {
  background: var(--color-tint);
}

.overlay {
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  color: inherit;
}

@media (max-width: 860px) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .brand {
    padding: 20px 24px;
    font-size: 22px;
  }

  .brand p,
  .landscape {
    display: none;
  }
}
