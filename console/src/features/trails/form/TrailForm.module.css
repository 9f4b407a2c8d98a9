div.equalHeights {
  align-items: stretch;
}

.swatches {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
}

.swatch {
  width: 34px;
  height: 34px;
  margin: 0;
  border: 1px solid var(--color-control-border);
  border-radius: 50%;
  outline-offset: 5px;
  appearance: none;
  cursor: pointer;
}

.swatch:checked {
  box-shadow:
    0 0 0 2px var(--color-card),
    0 0 0 4px var(--color-primary);
}

.customColour {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
  cursor: pointer;
}

.customColour input {
  width: 40px;
  height: 36px;
  padding: 2px 4px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
  cursor: pointer;
}

.steps,
.stops {
  position: relative;
  max-height: 320px;
  margin: 0 -4px;
  padding: 0 4px;
  overflow-y: auto;
  list-style: none;
}

.steps li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto var(--control-height);
  align-items: center;
  gap: 4px;
  min-height: 36px;
  padding-left: 26px;
}

/* The line between two junctions, and a junction's ring. */
.steps li::before,
.steps li::after {
  position: absolute;
  content: '';
}

.steps li::before {
  inset: 0 auto 0 5px;
  width: 3px;
  background: var(--color-primary);
}

.steps li:first-child::before {
  top: 50%;
}

.steps li:last-child::before {
  bottom: 50%;
}

.steps li::after {
  box-sizing: border-box;
  width: 13px;
  height: 13px;
  left: 0;
  border: 3px solid var(--color-primary);
  border-radius: 50%;
  background: var(--color-card);
}

.stepName {
  font-weight: 500;
  overflow-wrap: anywhere;
}

.stepActions {
  display: flex;
  flex-wrap: wrap;
  margin: -8px -12px 0;
}

.stops li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.stops label {
  flex: 1;
  overflow-wrap: anywhere;
}
