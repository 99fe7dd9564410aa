@media print {
  @page {
    margin: 14mm;
  }

  body {
    background: none;
  }

  /* A scroll container would print only its visible part. */
  .workspace,
  .split-page,
  .pane,
  .pane__body {
    display: block;
    height: auto;
    padding: 0;
    overflow: visible;
    container-type: normal;
  }

  .navigation,
  .banner,
  .toast,
  .button,
  .split-page__list,
  .pane__footer,
  .product-image,
  .icon-tile,
  .order-history,
  .pane__header .badges {
    display: none;
  }

  .pane__header,
  .card {
    padding-inline: 0;
  }

  .pane__header h2 {
    font-size: var(--font-display);
  }

  .notice {
    margin-top: var(--space-md);
  }

  .notice,
  .badge {
    border: 1px solid;
    background: none;
    color: var(--color-black);
  }

  .pick-line,
  .order-summary {
    break-inside: avoid;
  }

  .pick-line + .pick-line {
    border-color: var(--color-input-border);
  }
}
