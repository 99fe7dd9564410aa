.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.pane__header {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.pane__header--wrapping {
  flex-wrap: wrap;

  & h1 {
    min-width: max-content;
  }
}

.pane__body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  overflow-y: auto;
  outline-offset: -2px;

  & > * {
    flex: none;
  }
}

.pane__footer {
  z-index: 1;
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  background: var(--color-surface);
  box-shadow: 0 -2px 8px var(--color-shadow);
}

.pane__footer:empty {
  display: none;
}

.split-page {
  display: flex;
  flex: 1;
  min-height: 0;
}

.split-page__list {
  flex: 0 0 clamp(17.5rem, 29vw, 24rem);
  border-right: 1px solid var(--color-border);

  & .pane__body {
    gap: var(--space-sm);
    padding-inline: var(--space-md);
  }
}

.split-page__toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding: var(--space-md);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);

  & h1 {
    padding-left: var(--space-xs);
    line-height: var(--size-touch-target);
  }

  & > div {
    width: 100%;
  }
}

.split-page__detail {
  overflow: hidden;
  container-type: inline-size;
}

@media (width >= 46rem) {
  .split-page__back {
    display: none;
  }
}

@media (width < 46rem) {
  .split-page__list {
    flex: 1;
  }

  [data-has-detail='true'] > .split-page__list,
  [data-has-detail='false'] > .split-page__detail {
    display: none;
  }
}

.list-section {
  display: grid;
  gap: var(--space-sm);
  padding-bottom: var(--space-sm);

  & h2 {
    padding-left: var(--space-xs);
    font-size: var(--font-body);
  }
}

.list-card {
  display: grid;
  gap: var(--space-xxs);
  padding: var(--space-md);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  &[aria-current] {
    box-shadow: inset 0 0 0 2px var(--color-accent);
  }
}

.list-card__line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-sm);

  & > :last-child {
    flex: none;
  }
}
