.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  border-radius: var(--radius-control);
  font-weight: 700;
  vertical-align: middle;
}

.button:has(> span) {
  padding: 0 var(--space-lg);
}

.button--primary {
  background: var(--color-accent);
}

.button--secondary {
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}

.button--plain {
  background: var(--color-surface);
  color: var(--color-text-secondary);
}

.button--danger {
  background: var(--color-error);
  color: var(--color-text-inverse);
}

.button:is(:disabled, [aria-disabled='true']) {
  background: var(--color-disabled);
  color: var(--color-text-secondary);
  cursor: default;
}

.chip {
  min-height: var(--size-touch-target);
  padding: 0 var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-size: var(--font-body);
}

.link {
  color: var(--color-accent-text);
  font-weight: 700;
  white-space: nowrap;
}

@media (hover: hover) {
  :is(button, a):hover {
    filter: brightness(0.97);
  }
}

:is(button, a):active {
  filter: brightness(0.92);
}

.segmented-control {
  display: flex;
  border-radius: var(--radius-control);
  background: var(--color-background);

  & label {
    position: relative;
    display: grid;
    flex: 1 1 auto;
    place-items: center;
    min-height: var(--size-touch-target);
    padding: 0 var(--space-lg);
    border: 1px solid transparent;
    border-radius: inherit;
    color: var(--color-text-secondary);
    font-weight: 700;
  }

  & label:has(:checked) {
    border-color: var(--color-accent);
    background: var(--color-accent-tint-strong);
    color: var(--color-text);
  }

  & input {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}
