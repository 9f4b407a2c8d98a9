.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(134px, 1fr));
  gap: 12px;
}

.photo {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.controls {
  display: flex;
  color: var(--color-muted-text);
}

.controls button {
  outline-offset: -2px;
}

.controls > :last-child {
  margin-left: auto;
}

.grid > .tileZone {
  min-height: 140px;
}

.singlePhoto {
  position: relative;
  max-width: 400px;
}

.singlePhoto img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: var(--radius-control);
  object-fit: cover;
}

.singlePhoto button,
.singlePhoto button:hover {
  position: absolute;
  top: 8px;
  right: 8px;
  background: var(--color-card);
}

.singleZone {
  max-width: 400px;
  aspect-ratio: 16 / 10;
}
