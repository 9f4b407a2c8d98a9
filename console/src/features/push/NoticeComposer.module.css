.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 24px;
}

@media (max-width: 1160px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
