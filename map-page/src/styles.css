html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--background);
  font-family: Lato, system-ui, sans-serif;
  user-select: none;
  -webkit-touch-callout: none;
}

.tone-accent {
  --fill: var(--accent);
  --glyph: var(--text);
}

.tone-success {
  --fill: var(--success);
  --glyph: var(--textInverse);
}

.tone-pending {
  --fill: var(--accentLight);
  --glyph: var(--text);
}

.tone-neutral {
  --fill: var(--neutral);
  --glyph: var(--textInverse);
}

.tone-accent.selected {
  --fill: var(--text);
  --glyph: var(--accent);
}

.pin svg {
  display: block;
}

.pin-shadow {
  fill: var(--black);
  opacity: 0.18;
}

.pin-body {
  fill: var(--fill);
  stroke: var(--surface);
  stroke-width: 1.75;
  stroke-linejoin: round;
}

.selected:not(.tone-accent) .pin-body {
  stroke: var(--text);
  stroke-width: 2.5;
}

.pin-glyph {
  fill: var(--glyph);
}

.pin-text {
  position: absolute;
  inset: 0 0 18%;
  display: grid;
  place-items: center;
  color: var(--glyph);
  font-size: 13px;
  font-weight: 900;
}

.selected .pin-text {
  font-size: 17px;
}

/* A ring, so that a count of pharmacies is not read as a pin's count of packs. */
.cluster {
  position: absolute;
  inset: 3px;
  display: grid;
  place-items: center;
  border: 4px solid var(--fill);
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 0 0 1.5px var(--surface);
  color: var(--text);
  font-size: 13px;
  font-weight: 900;
}

.user-location {
  box-sizing: border-box;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--info);
}

.user-location::before {
  content: '';
  position: absolute;
  inset: -11px;
  border: 8px solid var(--info);
  border-radius: 50%;
  opacity: 0.22;
}
