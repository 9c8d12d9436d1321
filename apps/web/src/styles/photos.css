.photo-thumbnail {
  display: block;
  width: 100%;
  padding: 0;
  overflow: hidden;
  background: var(--color-track);
  cursor: zoom-in;
  white-space: normal;
}

/* Cropping could hide a person at the edge of a photo. */
.photo-thumbnail img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
}

dialog.photo-dialog {
  width: 960px;
}

.photo-dialog img {
  width: 100%;
  height: 70vh;
  object-fit: contain;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(140px, 22%), 1fr));
  gap: 8px 16px;
}

.photo-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.photo-preview {
  display: block;
  max-width: 100%;
  max-height: 200px;
  margin-bottom: 16px;
  border-radius: var(--radius-control);
}
