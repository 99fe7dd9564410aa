.badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  padding-top: var(--space-xxs);
}

.badges:empty {
  display: none;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-control);
  font-size: var(--font-caption);
  font-weight: 700;

  & .icon {
    width: var(--space-lg);
    height: var(--space-lg);
  }
}

.notice {
  display: flex;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);

  & p {
    color: var(--color-text);
    font-size: var(--font-body);
  }
}

.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  font-size: var(--font-body);
  font-weight: 700;
}

.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  translate: -50%;
  pointer-events: none;

  & p {
    display: flex;
    gap: var(--space-sm);
    padding: var(--space-md) var(--space-lg);
    border-radius: var(--radius-card);
  }
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  max-width: 24rem;
  margin: auto;
  padding: var(--space-xl) var(--space-sm);
  text-align: center;
  text-wrap: balance;

  & .row {
    justify-content: center;
    margin-top: var(--space-sm);
  }
}

.empty-state__icon {
  display: flex;
  margin-bottom: var(--space-sm);
  padding: var(--space-xl);
  border-radius: var(--radius-round);

  & .icon {
    scale: 1.5;
  }
}

.skeleton {
  display: grid;
  gap: var(--space-sm);
  animation: skeleton-pulse 0.8s infinite alternate;

  & div {
    height: 5.5rem;
    border-radius: var(--radius-card);
    background: var(--color-border);
  }

  @media (prefers-reduced-motion) {
    animation: none;
  }
}

.pane > .skeleton {
  padding: var(--space-lg);
}

@keyframes skeleton-pulse {
  to {
    opacity: 0.4;
  }
}

.tone-accent {
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}

.tone-success {
  background: var(--color-success-tint);
  color: var(--color-success);
}

.tone-pending {
  background: var(--color-pending-tint);
  color: var(--color-pending);
}

.tone-info {
  background: var(--color-info-tint);
  color: var(--color-info);
}

.tone-error {
  background: var(--color-error-tint);
  color: var(--color-error);
}

.tone-neutral {
  background: var(--color-neutral-tint);
  color: var(--color-neutral);
}

.tone-dark {
  background: var(--color-text);
  color: var(--color-text-inverse);
}
