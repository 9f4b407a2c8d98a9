.list {
  margin: 0 -8px;
  padding: 0;
  list-style: none;
}

.option {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: var(--control-height);
  padding: 6px 8px;
  border: 0;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  background: none;
  text-align: left;
  cursor: pointer;
}

.option:hover {
  background: var(--color-tint);
}

.option svg {
  color: var(--color-primary);
}

.title {
  font-weight: 500;
  overflow-wrap: anywhere;
}
