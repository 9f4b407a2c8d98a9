section.mapCard {
  gap: 12px;
  padding: 16px;
}

.hint {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 12px;
  border-radius: var(--radius-control);
  background: var(--color-tint);
  font-size: 13px;
}

/* Four language tabs have to fit the narrow column. */
.panel [role='tablist'] {
  justify-content: space-between;
  gap: 0;
  font-size: 14px;
}

.panelHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panelHeader h2 {
  outline: none;
}

.panelHeader button {
  margin: -10px -10px -10px 0;
}

.scrollArea {
  max-height: max(280px, 100vh - 331px);
  margin: 0 -8px;
  padding: 0 8px;
  overflow-y: auto;
}

.trails {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.trails:empty {
  display: none;
}

.trails li {
  display: flex;
  align-items: center;
  gap: 10px;
  overflow-wrap: anywhere;
}

.trails span {
  flex: none;
  width: 18px;
  height: 6px;
  border-radius: var(--radius-pill);
}

textarea.points {
  --row-count: 6;
  height: 40vh;
  font-variant-numeric: tabular-nums;
}
