.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
}

.preview-map-rotation {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%) rotate(calc(-1 * var(--map-heading)));
}

.preview-map .leaflet-container {
  width: 100%;
  height: 100%;
  background: none;
  outline: none;
}

.preview-map-city {
  position: absolute;
  transform: translate(-50%, -50%) rotate(var(--map-heading));
  font-family: 'PretendardStd-Regular', system-ui, sans-serif;
  white-space: nowrap;
  -webkit-text-stroke-width: 3px;
  paint-order: stroke;
}
