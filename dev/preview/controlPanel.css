body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: 16px;
  background: #e8edef;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1a1f23;
  border-radius: 32px;
}

#controls {
  width: 280px;
}

#controls label,
#controls form {
  display: grid;
  gap: 4px;
  margin-bottom: 12px;
}

#controls :is(select, input, button) {
  padding: 8px;
  font: inherit;
}

#controls > button {
  display: block;
  width: 100%;
  margin-bottom: 8px;
}

/* On a phone-sized window the app fills the screen. */
@media (max-width: 500px) {
  body {
    margin: 0;
  }

  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
