* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html {
  background: var(--color-background);
  color: var(--color-foreground);
  font:
    100%/1.4 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  /* Clear of the section bar. */
  scroll-padding-top: 4.5rem;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding-bottom: 5rem;
  overflow-wrap: break-word;
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}

button:enabled,
label,
summary {
  cursor: pointer;
}

b,
h3,
h4,
h5 {
  font-weight: 600;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-info);
  outline-offset: 1px;
}

.neutral {
  --tint: var(--color-muted);
  --ink: var(--color-foreground);
}
.info {
  --solid: var(--color-info);
}
.warning {
  --solid: var(--color-warning);
  --tint: var(--color-warning-tint);
  --ink: var(--color-warning-text);
}
.danger {
  --solid: var(--color-danger);
  --tint: var(--color-danger-tint);
  --ink: var(--color-danger-text);
}
.success {
  --solid: var(--color-success);
  --tint: var(--color-success-tint);
  --ink: var(--color-success-text);
}

.muted {
  color: var(--color-muted-foreground);
}

p.muted {
  font-size: 0.8125rem;
}

.error {
  color: var(--color-danger-text);
}

/* What a person typed, with its line breaks. */
.text {
  font-size: 0.9375rem;
  white-space: pre-line;
}

.stack {
  display: grid;
  gap: 12px;
}

/* For screen readers and the keyboard only. */
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}
