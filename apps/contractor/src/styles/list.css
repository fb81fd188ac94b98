.section-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 8px 16px;
  background: var(--color-background);

  div {
    display: flex;
    padding: 0 8px;
    border-radius: 28px;
    background: var(--color-muted);
  }

  button {
    flex: auto;
    min-height: 56px;
    font-size: 0.75rem;
    line-height: 1.3;

    &:disabled {
      color: var(--color-muted-foreground);
    }
    &:enabled:active {
      transform: scale(0.95);
    }
  }

  b {
    display: flex;
    align-items: center;
    justify-content: center;
    font-size: 1rem;

    &::before {
      content: "";
      width: 8px;
      height: 8px;
      margin-right: 6px;
      border-radius: 50%;
      background: var(--solid);
    }
  }
}

.summary {
  width: calc(100% - 32px);
  margin: 0 16px;
}

section h2 {
  padding: 20px 16px 8px;
  font-size: 1.25rem;

  span {
    font-weight: 400;
  }
}

/* The browser lays out only the places that are near the screen. */
.place {
  content-visibility: auto;
  contain-intrinsic-size: 0 calc(var(--rows) * 290px);
  contain-intrinsic-height: auto calc(var(--rows) * 290px);

  h3 {
    padding: 8px 16px;
    background: var(--color-muted);
    font-size: 0.875rem;
  }
}

.item {
  margin: 0 16px;
  padding: 16px 0;
  list-style: none;

  & + & {
    border-top: 1px solid var(--color-border);
  }
  > * + * {
    margin-top: 12px;
  }
  h4 {
    white-space: pre-line;
  }

  summary {
    margin: -8px 0;
    padding: 14px 0;
    color: var(--color-muted-foreground);
    font-size: 0.875rem;
    line-height: 20px;
  }

  [open] summary {
    margin-bottom: 0;
  }

  .details {
    margin-top: 2px;
    color: var(--color-muted-foreground);
    font-size: 0.8125rem;

    span {
      display: inline-block;
      margin: 4px 8px 0 0;
    }
  }
}

.round {
  gap: 8px;
  padding-left: 12px;
  border-left: 2px solid var(--color-border);
}

.panel {
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  background: var(--color-card);
  outline: 0;
  scroll-margin-bottom: 16px;

  h5 {
    font-size: 0.875rem;
  }
}
