/* The generator defines the fonts, and a variable for each colour of the app's theme. */
@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  --shadow: 0 2px 8px rgba(16, 59, 76, 0.25);
  /* Larger pins would no longer fit side by side on a small phone. */
  font:
    calc(13px * min(var(--fontScale, 1), 1.4)) / 1.2 bodyStrong,
    sans-serif;
  color: var(--text);
  background: var(--background);
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

.leaflet-towns-pane {
  z-index: 450;
}

.leaflet-stems-pane {
  z-index: 620;
}

.leaflet-pins-pane {
  z-index: 640;
}

.radius {
  fill: none;
  stroke: var(--primary);
  stroke-dasharray: 6 6;
  stroke-opacity: 0.75;
  stroke-width: 1.5;
}

.town::before,
.town-name,
.anchor::after,
.driver,
.pin {
  position: absolute;
  box-sizing: border-box;
  transform: translate(-50%, -50%);
}

.town::before {
  content: '';
  width: 6px;
  height: 6px;
  border: 1.25px solid var(--borderStrong);
  border-radius: 50%;
  background: var(--surface);
}

.town-name {
  white-space: nowrap;
  text-shadow:
    1px 1px 1px var(--surface),
    -1px 1px 1px var(--surface),
    1px -1px 1px var(--surface),
    -1px -1px 1px var(--surface),
    0 0 3px var(--surface);
}

.town-small {
  color: var(--textSecondary);
}

.driver {
  width: 20px;
  height: 20px;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--primary);
  box-shadow:
    var(--shadow),
    0 0 0 9px rgba(14, 116, 144, 0.2);
}

.stem {
  position: absolute;
  top: -1px;
  height: 2px;
  background: var(--surfaceDark);
  transform-origin: left center;
}

.anchor::after {
  content: '';
  width: 12px;
  height: 12px;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--surfaceDark);
}

.pin,
.control {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  font: inherit;
  color: var(--text);
  background: var(--surface);
  cursor: pointer;
}

.pin:active,
.control:active {
  background: var(--primaryTint);
}

.pin {
  padding: 5px 11px 6px;
  border-radius: 14px;
  box-shadow: var(--shadow);
  white-space: nowrap;
}

.pin-highlighted {
  color: var(--textOnDark);
  background: var(--surfaceDark);
}

.pin-highlighted:active {
  background: var(--surfaceDarkRaised);
}

.pin-price {
  display: block;
  font:
    1.25em / 1.2 display,
    sans-serif;
}

.pin-name {
  display: block;
  max-width: 124px;
  overflow: hidden;
  font-size: 0.92em;
  text-overflow: ellipsis;
}

.fit-button,
.zoom-buttons {
  overflow: hidden;
  border-radius: 22px;
  box-shadow: 0 1px 4px rgba(16, 59, 76, 0.25);
}

.fit-button {
  padding: 0 16px;
  font-size: 1.08em;
  color: var(--primary);
}

.zoom-buttons .control {
  display: block;
  padding: 0;
  font-size: 24px;
}

.zoom-buttons .control + .control {
  border-top: 1px solid var(--divider);
}

.control:disabled {
  color: var(--border);
}

#map .leaflet-control-attribution,
#map .leaflet-control-scale-line {
  border-color: var(--textSecondary);
  font-size: 11px;
  color: var(--textSecondary);
  background: rgba(255, 255, 255, 0.85);
  text-shadow: none;
}
