.field__box {
  position: relative;

  & label {
    position: absolute;
    top: var(--space-sm);
    left: var(--space-md);
    color: var(--color-text-secondary);
    font-size: var(--font-caption);
    pointer-events: none;
  }

  /* A border, unlike padding, keeps a scrolled textarea's text from running under the label. */
  & :is(input, select, textarea) {
    display: block;
    width: 100%;
    min-height: var(--size-text-field);
    padding: 0 var(--space-md) var(--space-sm);
    border-top: var(--space-xl) solid transparent;
    border-radius: var(--radius-control);
    outline: 1px solid var(--color-input-border);
    outline-offset: -1px;
    resize: none;
  }

  & select {
    padding-right: var(--space-xxl);
    background-origin: border-box;
  }

  & :focus {
    outline: 2px solid var(--color-accent-text);
  }

  & [aria-invalid='true'] {
    outline-color: var(--color-error);
  }

  & :disabled {
    outline-color: var(--color-border);
    color: var(--color-text-secondary);
    opacity: 1;
  }
}

.field__hint,
.field__error {
  padding-top: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.field__hint:empty {
  display: none;
}

.field__error {
  color: var(--color-error);
  font-weight: 700;
}

.field-row {
  display: flex;
  align-items: flex-start;
  gap: var(--space-md);

  & .field {
    flex: 1;
  }

  & .button {
    height: var(--size-text-field);
  }
}

.code-input {
  font-size: var(--font-display);
  font-weight: 900;
  letter-spacing: 0.5em;
  text-align: center;
}

/* Two gradients draw the arrow, because an image could not use the color tokens. */
select {
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 17px
      center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentColor 50%) right 12px
      center / 5px 5px no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

input[type='checkbox'] {
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  accent-color: var(--color-success);
}

.checkbox-field {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
}

.search-field {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding-left: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-background);

  &:has(input:focus) {
    outline: 2px solid var(--color-accent-text);
    outline-offset: -2px;
  }

  & > .icon {
    color: var(--color-text-secondary);
  }

  & input {
    flex: 1;
    height: var(--size-touch-target);
    outline: none;
  }

  & input::-webkit-search-cancel-button {
    display: none;
  }

  & .button {
    background: none;
  }
}
