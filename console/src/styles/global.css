:root {
  color-scheme: light dark;
  --color-page: light-dark(var(--color-surface), var(--color-background));
  --color-card: light-dark(var(--color-background), var(--color-surface));
  --color-control-border: color-mix(in srgb, var(--color-muted-text) 38%, var(--color-card));
  --font-heading: Comfortaa, system-ui, sans-serif;
  --radius-card: 14px;
  --radius-control: 10px;
  --radius-pill: 999px;
  --control-height: 44px;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font:
    15px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
fieldset {
  margin: 0;
}

h1,
h2 {
  font-family: var(--font-heading);
  line-height: 1.25;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 26px;
}

h2 {
  font-size: 18px;
}

h3 {
  font-size: 15px;
}

a {
  color: var(--color-primary);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

input {
  accent-color: var(--color-primary);
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.muted {
  color: var(--color-muted-text);
}

.caption {
  color: var(--color-muted-text);
  font-size: 13px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
