.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  padding: 0;
  list-style: none;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.line {
  width: 22px;
  height: 5px;
  border-radius: var(--radius-pill);
}

.point {
  width: 12px;
  height: 12px;
  border-radius: 50%;
}
