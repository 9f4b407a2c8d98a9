.item {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 180px;
}

.text > * {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

/* Extends the click target over the thumbnail and subtitle. */
.link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.link:hover {
  color: var(--color-primary);
}
