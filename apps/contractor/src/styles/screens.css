.title-bar {
  display: grid;
  grid-template-columns: 48px 1fr 48px;
  gap: 4px;
  align-items: start;
  padding: 8px;
  text-align: center;

  img {
    margin: 8px;
  }
  div {
    align-self: center;
  }
  h1 {
    font-size: 1.125rem;
    line-height: 1.3;
  }
}

.facts {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 16px;
  margin: 0 16px;
  padding: 12px 0 4px;
  border-top: 1px solid var(--color-border);
  font-size: 0.875rem;

  dt {
    color: var(--color-muted-foreground);
  }
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 64px;
  font-size: 1.125rem;
  font-weight: 700;

  img {
    margin-right: 8px;
  }
}

.message {
  display: grid;
  gap: 8px;
  max-width: 22rem;
  margin: 8vh auto 0;
  padding: 0 16px;
  text-align: center;

  > svg {
    width: 72px;
    height: 72px;
    margin: 0 auto 8px;
    padding: 20px;
    border-radius: 50%;
    background: var(--color-muted);
    overflow: visible;
  }

  h1,
  h2 {
    font-size: 1.25rem;
  }
  > p {
    color: var(--color-muted-foreground);
  }
  > form,
  > button {
    margin-top: 16px;
  }
  .error {
    font-size: 0.875rem;
    text-align: left;
  }
}

.countdown {
  font-size: 2.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.skeleton {
  padding: 24px 16px 8px;

  div {
    height: 16px;
    margin-bottom: 12px;
    border-radius: 10px;
    background: var(--color-muted);
  }

  :nth-child(2) {
    width: 50%;
  }
  :nth-child(3) {
    width: 30%;
    height: 80px;
  }
}
