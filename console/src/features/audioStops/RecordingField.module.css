.player {
  display: flex;
  align-items: center;
  gap: 8px;
}

.player audio {
  flex: 1;
  min-width: 0;
}
