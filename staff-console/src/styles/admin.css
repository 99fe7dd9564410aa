.admin-table {
  padding-block: 0;
  overflow-x: auto;

  & table {
    width: 100%;
    border-collapse: collapse;
  }

  & th {
    color: var(--color-text-secondary);
    font-size: var(--font-body);
    text-align: left;
  }

  & td {
    border-top: 1px solid var(--color-divider);
  }

  & :is(th, td):not(:last-child) {
    padding: var(--space-md) var(--space-lg) var(--space-md) 0;
  }
}

.admin-table__title {
  width: 38%;
  overflow-wrap: anywhere;
}

.admin-table__banner {
  width: clamp(7rem, 14vw, 11rem);
}

.banner-preview {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: clamp(7rem, 14vw, 11rem);
  overflow: hidden;
  border-radius: var(--radius-control);
  aspect-ratio: 1200 / 474;

  & img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.banner-field {
  display: flex;
  align-items: flex-start;
  gap: var(--space-md);
}

.promotion-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
  gap: var(--space-xl) var(--space-xxl);
}

.promotion-product {
  display: flex;
  align-items: flex-start;
  gap: var(--space-sm);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-divider);

  & .field {
    flex: 0 0 10rem;
  }

  & .button {
    height: var(--size-text-field);
  }
}
