/* Isolation keeps the z-indexes of Leaflet's panes from competing with the screen's overlays. */
.map-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-marker button {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.map-marker button:active {
  opacity: 0.7;
}

.map-marker img {
  display: block;
}

.map-label {
  position: absolute;
  transform: translate(-50%, -50%);
  line-height: 16px;
  white-space: nowrap;
  pointer-events: none;
  user-select: none;
}

.map-label-country {
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.map-label-city {
  font-size: 13px;
}

.map-label-locale {
  font-size: 11.5px;
}

.leaflet-zoom-anim .map-label {
  visibility: hidden;
}
