html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--well, transparent);
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

@font-face {
  font-family: Atkinson;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf');
}

.slot {
  overflow: hidden;
}

#map .slot img {
  position: absolute;
  width: 100%;
  height: 100%;
  transform-origin: 0 0;
  /* Android would take a long-press on an image for itself. */
  pointer-events: none;
}

[data-tiles='dimmed'] .slot img {
  filter: brightness(0.45) saturate(0.8);
}

[data-tiles='tinted'] .slot img {
  filter: grayscale(1) invert(1) brightness(1.3);
}

[data-tiles='tinted'] .slot:not(:empty)::after {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--border);
  mix-blend-mode: multiply;
}

.centred {
  display: flex !important;
  align-items: center;
  justify-content: center;
}

.bead {
  position: relative;
  flex: none;
  box-sizing: border-box;
  min-width: 28px;
  padding: 0 4px;
  border: 2px solid var(--text);
  border-radius: 20px;
  background: var(--card);
  color: var(--text);
  font:
    13px/24px Atkinson,
    sans-serif;
  text-align: center;
}

.bead.active {
  min-width: 36px;
  border: 4px solid var(--onHighlight);
  background: var(--highlight);
  color: var(--onHighlight);
  line-height: 28px;
}

.bead.reached {
  border-color: var(--card);
  background: var(--reached);
  color: var(--onFill);
}

.bead.reached::after {
  content: '✓';
  position: absolute;
  right: -8px;
  bottom: -6px;
  width: 15px;
  border-radius: 50%;
  background: var(--card);
  color: var(--reached);
  font-size: 11px;
  line-height: 15px;
}

.bead .name {
  display: none;
  position: absolute;
  bottom: calc(100% + 8px);
  left: 50%;
  max-width: 180px;
  padding: 0 10px;
  overflow: hidden;
  transform: translateX(-50%);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  line-height: 24px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.bead.active .name,
.bead.named .name {
  display: block;
}

.puck {
  position: relative;
  width: 18px;
  height: 18px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--action);
  box-shadow: 0 0 4px var(--scrim);
}

.wedge {
  position: absolute;
  bottom: 20px;
  left: -1px;
  border: solid transparent;
  border-width: 0 10px 16px;
  border-bottom-color: var(--action);
  filter: drop-shadow(0 0 1px var(--card));
}
