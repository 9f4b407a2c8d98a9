.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(132px, 1fr));
  gap: 16px;
}

.tile {
  display: grid;
  align-content: start;
  padding: 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
  color: inherit;
  text-decoration: none;
}

.tile:hover {
  border-color: var(--color-primary);
}

.figure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-bottom: 12px;
  font-family: var(--font-heading);
  font-size: 28px;
  font-weight: 700;
}
