.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}

.mapColumn {
  position: sticky;
  top: 16px;
}

.importBar {
  justify-content: space-between;
}

.details {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 6px 16px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.skippedGroup summary {
  padding: 10px 0;
  cursor: pointer;
}

.skippedGroup ul {
  max-height: 240px;
  overflow: auto;
}

@media (max-width: 1160px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .mapColumn {
    position: static;
    order: -1;
  }
}
