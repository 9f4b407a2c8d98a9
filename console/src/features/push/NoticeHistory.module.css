.text {
  min-width: 180px;
  overflow-wrap: anywhere;
}

.status {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.failure {
  width: 200px;
  white-space: normal;
}
