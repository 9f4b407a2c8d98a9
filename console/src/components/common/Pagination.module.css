.pagination {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}
