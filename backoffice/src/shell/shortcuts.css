/* A button shows its own key. Screen readers get it from the attribute, so its alternative text is empty. */
.button[aria-keyshortcuts]::after {
  content: attr(aria-keyshortcuts) / '';
}

kbd,
.button[aria-keyshortcuts]::after {
  padding: 0 5px;
  border: 1px solid var(--bar);
  border-radius: var(--radius-small);
  background: var(--surface);
  color: var(--text-secondary);
  font-family: inherit;
  font-size: var(--type-small);
  font-weight: normal;
}

.key-hint {
  color: var(--text-secondary);
  font-size: var(--type-small);
}

.shell:not(:has(.shortcut-switch :checked)) {
  .key-hint,
  .button::after {
    display: none;
  }
}

@media (width < 44rem) {
  .key-hint,
  .button::after {
    display: none;
  }
}
