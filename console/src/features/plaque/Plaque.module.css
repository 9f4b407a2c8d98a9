/* Sizes are in cqw, so the preview and the print are the same drawing. Paper has no dark mode. */
.container {
  container-type: inline-size;
}

.plaque {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 141.8cqw;
  overflow: hidden;
  border: 1px solid #0b2f2f;
  border-radius: 4.5cqw;
  background: #fff;
  color: #111827;
  font-size: 3.4cqw;
  print-color-adjust: exact;
  break-inside: avoid;
}

.plaque header {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 2cqw;
  width: 100%;
  padding: 5cqw 6cqw;
  border-bottom: 1.5cqw solid #40e0d0;
  background: #0b2f2f;
  color: #fff;
  text-align: center;
  overflow-wrap: anywhere;
}

.plaque h2 {
  font-size: 2.5em;
}

.longName {
  font-size: 0.65em;
}

.townName {
  color: #40e0d0;
  font-weight: 600;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.qrCode {
  width: 60cqw;
  height: 60cqw;
  margin-top: 2cqw;
}

.plaque ul {
  padding: 0;
  list-style: none;
}

.plaque li span {
  display: inline-block;
  width: 7cqw;
  color: #007a7a;
  font-weight: 700;
  text-transform: uppercase;
}

.plaque footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 4cqw 6cqw;
  font-size: 3cqw;
}
