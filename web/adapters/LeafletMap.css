.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--ground);
  font: 13px/18px var(--semibold);
}

.map-grid .leaflet-tile {
  --line: color-mix(in srgb, var(--grid) 45%, transparent) 1px, transparent 1px;
  background-image:
    linear-gradient(var(--line)), linear-gradient(90deg, var(--line));
  background-size: 20% 20%;
}

.map-sheet {
  position: absolute;
  pointer-events: none;
}

.map-pin span,
.map-sign span,
.map-sign::before {
  position: absolute;
  box-sizing: border-box;
  white-space: nowrap;
}

.map-pin span {
  translate: 0 -50%;
  padding: 0 5px;
  border: 1px solid;
  border-radius: var(--radius);
  font-family: var(--bold);
}

.map-pin:focus-visible span {
  outline: 3px solid var(--navy);
}

.map-sign span,
.map-sign::before {
  translate: -50% -50%;
}

.map-arrow span {
  width: 16px;
  height: 15px;
  background: var(--navy);
  clip-path: polygon(50% 0, 100% 100%, 50% 72%, 0 100%);
}

.map-kilometre span {
  color: var(--navy);
}

.map-kilometre::before {
  content: '';
  width: 9px;
  height: 9px;
  border-radius: 50%;
  outline: 2px solid var(--white);
  background: var(--navy);
}

:is(.map-kilometre, .map-place) span {
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--ground);
}

/* The dot marks the position. The text is offset from it by an inline style. */
:is(.map-start, .map-finish, .map-waypoint, .map-place)::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 2px solid var(--white);
  border-radius: 50%;
  background: var(--hero);
}

:is(.map-start, .map-finish, .map-waypoint) span {
  padding: 1px 7px;
  border-radius: var(--radius);
  box-shadow: var(--shadow);
  background: var(--navy);
  color: var(--white);
}

.map-waypoint span {
  background: var(--white);
  color: var(--hero);
}

.map-place::before {
  width: 9px;
  height: 9px;
  background: var(--muted);
}

.map-place span {
  color: var(--muted);
  font: 14px/18px var(--italic);
}

.leaflet-container .leaflet-control-zoom {
  display: grid;
  gap: 8px;
  margin: 0 12px 12px 0;
  border: 0;
  box-shadow: none;
}

/* On a phone they would cover runners, and a pinch or a double tap zooms. */
@media (width < 600px) {
  .leaflet-container .leaflet-control-zoom {
    display: none;
  }
}

.leaflet-container .leaflet-control-zoom a[role='button'] {
  width: var(--target);
  height: var(--target);
  border: 0;
  border-radius: 50%;
  box-shadow: var(--shadow);
  font: 26px/var(--target) var(--bold);
}

.leaflet-control-zoom a:not(.leaflet-disabled) {
  color: var(--navy);
}

.leaflet-container .leaflet-control-scale-line {
  border-color: var(--navy);
  color: var(--navy);
  text-shadow: none;
}
