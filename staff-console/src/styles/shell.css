.workspace {
  display: flex;
  height: 100dvh;
}

.logo {
  flex: none;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
}

.navigation {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 5rem;
  padding-bottom: var(--space-sm);
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);

  & .logo {
    margin: var(--space-md) auto;
  }
}

.navigation__item {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xxs);
  padding: var(--space-md) 0;
  outline-offset: -2px;
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--font-caption);

  &[aria-current] {
    background: var(--color-accent-tint);
    box-shadow: inset var(--space-xs) 0 var(--color-accent);
    color: var(--color-accent-text);
    font-weight: 700;
  }
}

.navigation__count {
  position: absolute;
  top: var(--space-xs);
  left: 54%;
  min-width: var(--size-icon-small);
  padding: 0 var(--space-xs);
  border-radius: var(--radius-round);
  background: var(--color-accent);
  color: var(--color-text);
  font-weight: 900;
  line-height: var(--size-icon-small);
  text-align: center;
}

.standalone-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-lg);
}

.standalone-page__card {
  width: min(26rem, 100%);
  overflow: hidden;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);

  & > header {
    padding: var(--space-xl);
    border-radius: 0 0 var(--radius-hero) var(--radius-hero);
    background: var(--color-accent);
    text-align: center;
  }

  & h1 {
    font-size: var(--font-display);
  }

  & .logo {
    box-sizing: content-box;
    padding: var(--space-md);
    border-radius: var(--radius-sheet);
    background: var(--color-surface);
  }
}

.standalone-page__body {
  padding: var(--space-xl);
}
