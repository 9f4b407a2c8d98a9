.outline {
  width: 48px;
  height: 48px;
  padding: 8px;
  overflow: visible;
  border-radius: var(--radius-control);
  /* Light in both colour schemes, because a waymark may be black. */
  background: color-mix(in srgb, currentColor 12%, white);
}

.outline polyline {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.5;
  vector-effect: non-scaling-stroke;
}
