.case {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: 12px 24px;

  blockquote,
  ul {
    max-height: 18rem;
    overflow-y: auto;
  }

  img {
    max-width: 100%;
    max-height: 24rem;
    border-radius: var(--radius-card);
  }
}

.report-note {
  white-space: pre-wrap;
}

.remedies {
  padding-top: 12px;
  border-top: 1px solid var(--rule);

  &:empty {
    display: none;
  }
}
