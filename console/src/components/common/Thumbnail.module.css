.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-control);
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--color-primary);
  object-fit: cover;
}
