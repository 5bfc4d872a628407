.empty,
.loading {
  padding: 48px 16px;
  text-align: center;
}

.empty {
  border: 1px dashed var(--bar);
  border-radius: var(--radius-card);

  strong {
    font-size: var(--type-heading);
  }
}

/* Both signs of waiting come late, so that a quick reply shows no flicker. */
.loading {
  color: var(--text-secondary);
  animation: appear 0s 300ms backwards;
}

.paged[aria-busy='true'] {
  opacity: 0.5;
  transition: opacity 0s 300ms;

  /* It was the last list that was empty; this one may not be. */
  .empty > * {
    visibility: hidden;
  }
}

.toast {
  position: fixed;
  inset: 16px 16px auto;
  z-index: 2;
  width: fit-content;
  margin: auto;
  padding: 10px 20px;
  border-radius: var(--radius-pill);
  background: var(--deep);
  box-shadow: var(--shadow-raised);
  color: var(--surface);
  font-weight: bold;
  pointer-events: none;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}
