.logo {
  display: inline-flex;
  align-items: center;
  gap: 0.45em;
  font-family: var(--font-heading);
  font-weight: 700;
}

.logo img {
  width: 1.65em;
  height: 1.65em;
}
