.queue-pharmacy {
  flex: 1;
  text-align: right;
}

select.queue-pharmacy {
  height: var(--size-touch-target);
  padding: 0 var(--space-xxl) 0 var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  font-size: var(--font-body);
  text-align: left;
}

.order-facts,
.order-summary {
  display: grid;
  grid-template-columns: repeat(
    auto-fit,
    minmax(min(max(16rem, 40%), 100%), 1fr)
  );
  gap: var(--space-md);
}

.order-fact {
  display: flex;
  gap: var(--space-md);
}

.pick-line {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) 0;

  & + & {
    border-top: 1px solid var(--color-divider);
  }

  & label {
    display: flex;
    flex: 1;
    align-items: center;
    gap: var(--space-md);
  }
}

.pick-line__qty {
  font-size: var(--font-title);
  font-weight: 900;
}

.summary-row {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding-top: var(--space-xs);

  & dt {
    color: var(--color-text-secondary);
  }
}

.amount-due {
  display: grid;
  line-height: 1.2;

  & strong {
    font-size: var(--font-display);
    font-weight: 900;
  }
}

.order-actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  & .amount-due {
    flex: 1 0 auto;
  }

  & .button {
    min-height: var(--size-button);
  }

  & .button--primary {
    flex: 0 0 14rem;
  }
}

@container (width < 42rem) {
  .order-actions .amount-due {
    display: flex;
    flex-basis: 100%;
    align-items: baseline;
    justify-content: space-between;
  }

  .order-actions .button--primary {
    flex: 1 0 auto;
  }
}

@container (width < 30rem) {
  .pick-line .product-image {
    display: none;
  }
}
