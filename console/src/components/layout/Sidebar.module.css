.sidebar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 14px;
  overflow-y: auto;
  background: light-dark(var(--color-inverse-surface), var(--color-surface));
  color: var(--color-on-inverse-surface);
}

.sidebar :focus-visible {
  outline-color: var(--color-accent);
  outline-offset: -2px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 8px 18px;
  font-size: 21px;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
}

.group + .group {
  padding-top: 8px;
  border-top: 1px solid rgb(255 255 255 / 12%);
}

.group:last-child {
  margin-top: auto;
}

.entry,
.toggle {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 38px;
  padding: 6px 12px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: rgb(255 255 255 / 86%);
  font-size: 15px;
  line-height: 1.2;
  text-decoration: none;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.entry {
  width: 100%;
}

.entry:hover {
  background: rgb(255 255 255 / 7%);
}

.entry[aria-current='page'] {
  background: color-mix(in srgb, var(--color-accent) 15%, transparent);
  color: var(--color-accent);
  font-weight: 600;
}

.toggle {
  display: none;
}

@media (pointer: coarse) {
  .entry,
  .toggle {
    min-height: 44px;
  }
}

@media (max-width: 960px) {
  .sidebar {
    height: auto;
    max-height: 100dvh;
    padding: 8px 16px;
  }

  .brand {
    padding: 0 0 0 8px;
  }

  .toggle {
    display: flex;
  }

  .navigation {
    margin-top: 8px;
  }

  .navigation[data-expanded='false'] {
    display: none;
  }

  .group {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  }
}

@media print {
  .sidebar {
    display: none;
  }
}
