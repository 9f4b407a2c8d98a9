.layout:not([hidden]) {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
}

.main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1480px;
  margin: 0 auto;
  padding: 22px 32px 48px;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--color-card);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

@media (max-width: 960px), print {
  .layout:not([hidden]) {
    display: block;
  }

  .main {
    padding: 20px 20px 48px;
  }
}

@media print {
  .main {
    padding: 0;
  }
  .skipLink {
    display: none;
  }
}
