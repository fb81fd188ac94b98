/*
 * The colours of the phone app, the portal and the contractor page. They are hex because the
 * markup's view capture cannot read oklch. A `-text` shade reaches 4.5:1 on the page and on its tint.
 */
@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-foreground: #0a0a0a;
      --color-card: #ffffff;
      --color-muted: #f4f4f4;
      --color-muted-foreground: #636363;
      --color-primary: #171717;
      --color-primary-foreground: #fafafa;
      --color-border: #e5e5e5;
      --color-input: #8f8f8f;
      --color-success: #22c55e;
      --color-success-tint: #dcfce7;
      --color-success-text: #166534;
      --color-warning: #f59e0b;
      --color-warning-tint: #fef3c7;
      --color-warning-text: #92400e;
      --color-info: #3b82f6;
      --color-info-tint: #dbeafe;
      --color-info-text: #1d4ed8;
      --color-danger: #ef4444;
      --color-danger-tint: #fee2e2;
      --color-danger-text: #b91c1c;
    }

    @variant dark {
      --color-background: #121212;
      --color-foreground: #fafafa;
      --color-card: #1c1c1c;
      --color-muted: #2a2a2a;
      --color-muted-foreground: #a8a8a8;
      --color-primary: #f5f5f5;
      --color-primary-foreground: #171717;
      --color-border: #363636;
      --color-input: #707070;
      --color-success: #22c55e;
      --color-success-tint: #15301f;
      --color-success-text: #6ee7a0;
      --color-warning: #f59e0b;
      --color-warning-tint: #3a2a10;
      --color-warning-text: #fcc660;
      --color-info: #3b82f6;
      --color-info-tint: #18273f;
      --color-info-text: #93bbfd;
      --color-danger: #ef4444;
      --color-danger-tint: #3b1b1b;
      --color-danger-text: #fca5a5;
    }
  }
}
