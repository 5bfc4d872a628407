.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 12px;

  dd {
    font-size: var(--type-title);
    font-weight: bold;
  }

  [data-figure='points'] {
    background: var(--deep);
    color: var(--surface);
  }
}
