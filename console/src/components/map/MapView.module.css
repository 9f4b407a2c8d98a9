.frame {
  position: relative;
  flex: none;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-border);
  isolation: isolate;
}

.frame:has(canvas:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.canvas,
.canvas > div {
  height: 100%;
}

/* MapLibre's controls have a white background in both colour schemes. */
.frame :global(.maplibregl-ctrl) {
  color: black;
  color-scheme: light;
}

.frame :global(.maplibregl-ctrl-attrib) {
  background: rgb(255 255 255 / 85%);
  font-size: 11px;
}

.notice {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--color-card);
  color: var(--color-muted-text);
  font-size: 13px;
}
