.gallery {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

.gallery figure {
  position: relative;
  flex: 0 0 100%;
  scroll-snap-align: start;
}

.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.gallery figcaption {
  position: absolute;
  right: 16px;
  bottom: 36px;
  padding: 2px 12px;
  border-radius: 16px;
  background: rgb(0 0 0 / 65%);
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 600;
}

.no-photo {
  display: grid;
  place-items: center;
  height: 180px;
  padding-bottom: 22px;
  background: var(--tint);
}

.no-photo .icon {
  width: 56px;
  height: 56px;
}

article {
  position: relative;
  display: grid;
  gap: 20px;
  margin-top: -22px;
  padding: 24px 16px 0;
  border-radius: 22px 22px 0 0;
  background: var(--background);
}

article section {
  display: grid;
  gap: 12px;
}

article ul {
  padding: 0;
  list-style: none;
}

.text {
  white-space: pre-line;
}

.category {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: -14px;
  color: var(--muted-text);
}

.audio {
  padding: 16px;
  border-radius: 14px;
  background: var(--tint);
}

.audio h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1rem;
}

.audio audio {
  width: 100%;
}

.audio audio::-webkit-media-controls-enclosure {
  background: var(--background);
}

.audio summary {
  margin: -10px 0;
  padding: 10px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

.audio details p {
  margin-top: 10px;
}

dl {
  display: grid;
  gap: 12px;
}

dl div {
  display: flex;
  gap: 12px;
}

dt {
  display: flex;
  padding-top: 2px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions a {
  display: flex;
  flex: 1 1 8.5rem;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  border: 1px solid;
  border-radius: 24px;
  font-family: var(--heading-font);
  font-weight: 700;
  text-decoration: none;
}

.thumbnail {
  display: grid;
  place-items: center;
  border-radius: 14px;
  background: var(--tint);
  object-fit: cover;
}

.events {
  display: grid;
  gap: 8px;
}

.events li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.events .thumbnail {
  flex: none;
  width: 64px;
  height: 64px;
  border-radius: 10px;
}

.events p,
.nearby a {
  display: grid;
  color: var(--text);
  line-height: 1.35;
  text-decoration: none;
}

.nearby {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 16px 12px;
}

.nearby strong {
  font-size: 0.875rem;
  hyphens: auto;
}

.nearby .thumbnail {
  width: 100%;
  margin-bottom: 8px;
  aspect-ratio: 4 / 3;
}

@media (min-width: 44rem) {
  .gallery,
  .no-photo {
    margin: 0 16px;
    padding: 0;
    border-radius: 22px;
  }
  .gallery figcaption {
    bottom: 16px;
  }
  article {
    margin-top: 0;
  }
}
