.preview {
  justify-self: center;
  width: min(100%, 480px);
  border-radius: 22px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 14%);
}

.printOnly {
  display: none;
}

@media print {
  :root:has(.printOnly),
  :root:has(.printOnly) body {
    background: #fff;
    color-scheme: light;
  }

  .screenOnly {
    display: none;
  }

  /* A5, which fits the printable area of A4 and Letter paper. */
  .printOnly {
    display: block;
    width: 148mm;
    margin: 0 auto;
  }
}
