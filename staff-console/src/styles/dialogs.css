.dialog {
  max-width: calc(100vw - var(--space-xxl));
  max-height: calc(100dvh - var(--space-xxl));
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  color: inherit;

  &[open] {
    display: flex;
    flex-direction: column;
  }

  &::backdrop {
    background: var(--color-backdrop);
  }

  & > h2 {
    margin-right: var(--size-touch-target);
    padding: var(--space-xl) var(--space-xl) var(--space-md);
  }

  & > .button {
    position: absolute;
    top: var(--space-lg);
    right: var(--space-lg);
  }
}

.dialog--small {
  width: 30rem;
}

.dialog--medium {
  width: 42rem;
}

.dialog--large {
  width: 66rem;
}

.dialog__form {
  display: contents;
}

.dialog__toolbar {
  padding: var(--space-xs) var(--space-xl);
}

.dialog__body {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-xs) var(--space-xl) var(--space-xl);
  overflow-y: auto;

  & > * {
    flex: none;
  }
}

.dialog__footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-md) var(--space-sm);
  padding: var(--space-lg) var(--space-xl);
  border-top: 1px solid var(--color-divider);
}
