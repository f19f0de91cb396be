/* The frame behind the map carries the sea's colour, which follows the theme. */
.leaflet-container.leaflet-container {
  flex: 1;
  z-index: 0;
  background: none;
  outline-offset: -2px;
}

/* A marker's corners would take taps that are closer to its neighbour. */
.leaflet-marker-icon {
  border-radius: 50%;
}
