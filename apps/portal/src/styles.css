@import "tailwindcss";
@import "@fontsource-variable/inter";
@import "@fixvouch/theme/tokens.css";

/* The tokens' two variants. The portal follows the system unless the user has chosen. */
@custom-variant light (&);
@custom-variant dark {
  &[data-appearance="dark"] {
    @slot;
  }
  @media (prefers-color-scheme: dark) {
    &:not([data-appearance="light"]) {
      @slot;
    }
  }
}

/* Names only, so that Tailwind makes their classes. The values are the theme package's. */
@theme inline reference {
  --color-background: var(--color-background);
  --color-foreground: var(--color-foreground);
  --color-card: var(--color-card);
  --color-muted: var(--color-muted);
  --color-muted-foreground: var(--color-muted-foreground);
  --color-primary: var(--color-primary);
  --color-primary-foreground: var(--color-primary-foreground);
  --color-border: var(--color-border);
  --color-input: var(--color-input);
  --color-success: var(--color-success);
  --color-success-tint: var(--color-success-tint);
  --color-success-text: var(--color-success-text);
  --color-warning: var(--color-warning);
  --color-warning-tint: var(--color-warning-tint);
  --color-warning-text: var(--color-warning-text);
  --color-info: var(--color-info);
  --color-info-tint: var(--color-info-tint);
  --color-info-text: var(--color-info-text);
  --color-danger: var(--color-danger);
  --color-danger-tint: var(--color-danger-tint);
  --color-danger-text: var(--color-danger-text);
}

@theme {
  --font-sans: "Inter Variable", system-ui, sans-serif;
  --radius-lg: 10px;
}

@layer base {
  :root {
    color-scheme: light;
    @variant dark {
      color-scheme: dark;
    }
  }

  * {
    @apply border-border outline-info;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-1;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  .lucide {
    @apply size-4 shrink-0;
  }
}
