.brand {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 10px;
  line-height: 1.2;

  &::before {
    content: '';
    grid-row: span 2;
    width: 40px;
    height: 40px;
    background: url('../../../src/assets/logo.png') center / contain;
  }

  strong {
    color: var(--navy);
    font-size: var(--type-heading);
  }
}

.icon::before {
  content: attr(data-glyph);
  display: inline-block;
  font: 0.9em / 1 Icons;
}

.medal {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 50%;
  background: var(--metal);
  box-shadow: inset 0 0 0 2px color-mix(in srgb, var(--metal) 78%, var(--text));
  color: var(--text);
  font-weight: bold;
  line-height: 1;

  &[data-rank='S'] {
    --metal: var(--gold);
  }

  &[data-rank='A'] {
    --metal: var(--silver);
  }

  &[data-rank='B'] {
    --metal: var(--bronze);
  }
}

.person {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  white-space: normal;

  a {
    font-weight: bold;
  }

  a:not(:hover) {
    text-decoration: none;
  }
}

.tag {
  display: inline-block;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--navy);
  font-size: var(--type-small);
  font-weight: bold;
  white-space: nowrap;
}

.note {
  padding: 8px 14px;
  border-radius: var(--radius-card);
}

.good {
  background: var(--success-tint);
  color: var(--success);
}

.caution {
  background: var(--caution-tint);
  color: var(--text);
}

.bad {
  background: var(--error-tint);
  color: var(--error);
}
