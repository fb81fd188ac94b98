.button,
.icon-button {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  transition: transform 0.15s;

  &:active {
    transform: scale(0.95);
  }
  &:disabled {
    opacity: 0.4;
  }
}

.button {
  padding: 4px 8px;
  border-radius: 10px;
  background: var(--color-muted);
  font-size: 0.9375rem;
  font-weight: 600;

  &.primary {
    background: var(--color-primary);
    color: var(--color-primary-foreground);
  }
  &.ghost {
    background: none;
    color: var(--color-muted-foreground);
    font-weight: 500;
  }
  svg {
    width: 20px;
    margin-right: 6px;
  }
}

label.button:focus-within {
  box-shadow: 0 0 0 2px var(--color-input);
}

.icon-button {
  flex: none;
  width: 48px;
  border-radius: 50%;
}

.buttons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 8px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: left;

  input,
  textarea {
    width: 100%;
    padding: 12px;
    border: 1px solid var(--color-input);
    border-radius: 10px;
    /* An iPhone zooms in on a field with smaller text. */
    font-size: 1rem;
    font-weight: 400;
    outline-offset: -1px;
    resize: vertical;
  }

  .pin {
    font-size: 1.5rem;
    letter-spacing: 0.4em;
    text-align: center;
  }

  [aria-invalid="true"] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

.choice {
  display: flex;
  align-items: center;
  min-height: 48px;

  & + & {
    border-top: 1px solid var(--color-border);
  }

  input {
    width: 20px;
    height: 20px;
    margin-right: 12px;
    accent-color: var(--color-primary);
  }
}

.badge,
.callout,
.banner {
  background: var(--tint);
  color: var(--ink);
}

.badge {
  padding: 3px 8px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
}

.callout,
.banner {
  padding: 12px;
  border-radius: 10px;
  font-size: 0.875rem;
}

.banner {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 10px;
  align-items: center;
  text-align: left;

  svg {
    width: 20px;
  }
  b {
    display: block;
  }
  u {
    font-weight: 600;
  }
  button {
    min-width: 48px;
    min-height: 48px;
  }
}

.notice {
  position: fixed;
  right: 16px;
  bottom: 24px;
  left: 16px;
  z-index: 2;
  pointer-events: none;

  p {
    max-width: 24rem;
    margin: 0 auto;
    padding: 14px 16px;
    border-radius: 10px;
    box-shadow: 0 0 0 4px var(--color-background);
    background: var(--color-primary);
    color: var(--color-primary-foreground);
    font-weight: 500;
    text-align: center;
  }
}
