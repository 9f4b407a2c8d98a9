@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url(comfortaa-latin-700-normal.woff2);
  unicode-range: U+0000-00FF, U+2000-206F;
}
@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url(comfortaa-latin-ext-700-normal.woff2);
  unicode-range: U+0100-024F;
}

:root {
  --primary: #007a7a;
  --on-primary: #fff;
  --tint: #e3f8f5;
  --background: #fff;
  --surface: #f8f9fa;
  --border: #e1e5e8;
  --text: #111827;
  --muted-text: #5b6470;
  --heading-font: Comfortaa, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #40e0d0;
    --on-primary: #06302e;
    --tint: #12302f;
    --background: #101214;
    --surface: #1a1f23;
    --border: #2b3137;
    --text: #f9fafb;
    --muted-text: #b4bcc4;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
.town-name {
  font-family: var(--heading-font);
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  font-size: 1.75rem;
}

h2,
.town-name {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

a:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  padding: 8px 8px 8px 16px;
}

nav {
  display: flex;
}

nav a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: 22px;
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  text-transform: uppercase;
}

nav a[aria-current='page'] {
  background: var(--primary);
  color: var(--on-primary);
}

footer {
  margin: 32px 16px 0;
  padding: 16px 0 32px;
  border-top: 1px solid var(--border);
  color: var(--muted-text);
  font-size: 0.8125rem;
  text-align: center;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  color: var(--primary);
}

.muted {
  color: var(--muted-text);
  font-size: 0.875rem;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 96px 24px;
  text-align: center;
}

.message .icon {
  width: 88px;
  height: 88px;
  padding: 24px;
  border-radius: 50%;
  background: var(--tint);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
