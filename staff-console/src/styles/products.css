.product-summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-md);
  text-align: left;
}

.product-summary__text {
  display: grid;
  justify-items: start;
  gap: var(--space-xxs);
  overflow-wrap: anywhere;
}

.product-image {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: var(--size-text-field);
  height: var(--size-text-field);
  overflow: hidden;
  border-radius: var(--radius-control);

  & img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.product-results {
  gap: 0;
  height: 32rem;
}

.product-result {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm);
  border-bottom: 1px solid var(--color-divider);
  outline-offset: -2px;
  background: var(--color-surface);
}

.product-result__offer {
  display: grid;
  justify-items: end;
  max-width: 30%;
  text-align: right;
}
