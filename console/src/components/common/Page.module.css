.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  min-height: 52px;
}

.heading {
  display: grid;
  flex: 1 1 280px;
  justify-items: start;
  gap: 2px;
  min-width: 0;
}

.heading h1 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.parentLink {
  color: var(--color-muted-text);
  font-size: 13px;
  text-decoration: none;
}

.parentLink:hover {
  text-decoration: underline;
}
