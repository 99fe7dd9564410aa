.message-list {
  flex-direction: column-reverse;
}

.message-list__day {
  font-weight: 700;
  text-align: center;
}

.message {
  display: grid;
  gap: var(--space-xs);
  max-width: min(32rem, 88%);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-card);

  & .product-summary {
    margin-top: var(--space-xs);
    padding: var(--space-sm);
    border: 1px solid var(--color-divider);
    border-radius: var(--radius-control);
    background: var(--color-surface);
  }
}

.message--user {
  align-self: flex-start;
  border-bottom-left-radius: var(--space-xs);
  background: var(--color-surface);
}

.message--agent {
  align-self: flex-end;
  border-bottom-right-radius: var(--space-xs);
  background: var(--color-accent-tint-strong);
}

.message__text {
  white-space: pre-wrap;
}

.attachment {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: var(--radius-control);

  & img {
    max-width: 100%;
    max-height: 100%;
  }
}

.attachment--preview {
  width: 15rem;
  max-width: 100%;
  height: 12rem;
}

.attachment--full {
  min-height: 12rem;
}

.draft-attachment {
  display: flex;
  align-items: center;
  gap: var(--space-md);

  & .attachment {
    width: var(--size-text-field);
    height: var(--size-text-field);
  }
}

.reply-text {
  max-height: 10rem;
  padding: var(--space-md);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  outline-offset: -1px;
  resize: none;
  field-sizing: content;
}

.reply-actions .button--primary {
  margin-left: auto;
}

@container (width < 30rem) {
  .reply-actions .icon {
    display: none;
  }
}
