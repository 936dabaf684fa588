/** Browser tests find the map by this selector; its `data-camera` attribute holds the camera as JSON. */
export const MAP_SELECTOR = '.preview-map';

/** A `CustomEvent<MapCamera>` of this type on the map's element moves the camera. */
export const MOVE_CAMERA_EVENT = 'movecamera';
