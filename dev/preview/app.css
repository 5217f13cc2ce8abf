@import './base.css';

body {
  overflow: hidden;
}

/* Font hinting on Linux squeezes the spaces between words. */
body,
input,
textarea {
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A phone draws no scroll bar that takes up room, and no ring round a field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* As in Yoga, nothing shrinks by default, and text can be narrower than its longest word. */
svg {
  flex-shrink: 0;
}
:where([dir='auto']) {
  min-width: 0;
  flex-shrink: 0;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. With none, its list would
 * measure every row as 0 high and draw them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  contain: strict;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--paper);
  color: var(--bitters);
  font:
    36px Fraunces-Bold,
    serif;
}

.viewer[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  border: 0;
  background: var(--well);
  color: var(--stout);
}
.viewer h2,
.viewer footer {
  margin: 0;
  padding: 16px;
  background: var(--card);
}
.viewer h2 {
  font:
    16px PlusJakartaSans-SemiBold,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
.viewer footer {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px;
}
.viewer section {
  position: relative;
  flex: 1;
  margin: 12px;
  overflow: hidden;
  border-radius: 6px;
}

/* Laid out as wide as a sheet of paper, then shrunk to fit. */
.viewer iframe {
  position: absolute;
  left: 50%;
  box-sizing: border-box;
  height: calc(100% / var(--fit));
  padding: 32px;
  border: 0;
  background: white;
  color-scheme: light;
  transform: translateX(-50%) scale(var(--fit));
  transform-origin: top;
}

input[type='date'] {
  flex: 1;
  min-height: 44px;
  background: none;
  color: var(--stout);
  color-scheme: light dark;
  font:
    16px PlusJakartaSans-Regular,
    sans-serif;
}

.scanner {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 0 25%;
  background: #1e1613;
  color: #f7f0e7;
  font: 14px/20px system-ui;
  text-align: center;
}

.scanner input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
