.pin {
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border: 2px solid white;
  border-radius: 50%;
  box-shadow: 0 2px 6px rgb(0 0 0 / 35%);
  color: white;
}

.pin[data-draggable='true'] {
  cursor: move;
}
