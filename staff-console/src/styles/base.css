@font-face {
  font-family: Lato;
  font-weight: 400;
  font-display: swap;
  src: url('../../../assets/fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 900;
  font-display: swap;
  src: url('../../../assets/fonts/Lato-Black.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-body-large) / 1.375 Lato,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  font-size: var(--font-title);
  font-weight: 900;
}

h3 {
  font-size: var(--font-heading);
  font-weight: 900;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

time {
  white-space: nowrap;
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

::selection {
  background: var(--color-accent-light);
  color: var(--color-text);
}

::placeholder {
  color: var(--color-text-secondary);
}

:focus-visible {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--color-text-secondary);
  font-size: var(--font-body);
  font-weight: 400;
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.numeric {
  flex: none;
  text-align: right;
  white-space: nowrap;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.grow {
  flex: 1;
}

.card {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.icon {
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  fill: currentColor;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-control);
}
