.list {
  display: grid;
  gap: 12px;
  padding: 0;
}

.list li {
  display: flex;
  align-items: center;
  gap: 16px;
}
