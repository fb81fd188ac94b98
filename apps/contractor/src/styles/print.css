@page {
  margin: 14mm;
}

@media print {
  html {
    color-scheme: light;
    font-size: 10.5pt;
  }
  body {
    max-width: none;
    padding: 0;
  }

  .section-bar,
  .summary,
  .icon-button,
  .buttons,
  .panel,
  .notice,
  .viewer,
  details,
  .item:not(.to-do) .photos {
    display: none;
  }

  .title-bar {
    padding: 0 0 8px;
    text-align: left;
  }
  .title-bar img {
    margin-left: 0;
  }
  .facts {
    margin: 0;
  }

  section h2 {
    padding: 16px 0 0;
    break-after: avoid;
  }

  .place {
    content-visibility: visible;

    h3 {
      padding: 12px 0 4px;
      border-bottom: 1px solid;
      background: none;
      font-size: 1rem;
      break-after: avoid;
    }
  }

  .item {
    position: relative;
    margin: 0;
    padding: 8px 0 8px 28px;
    break-inside: avoid;

    > * + * {
      margin-top: 4px;
    }
  }

  /* A box to tick. */
  .to-do::before {
    content: "";
    position: absolute;
    top: 10px;
    left: 0;
    width: 14px;
    height: 14px;
    border: 1px solid;
    border-radius: 3px;
  }

  .badge,
  .callout {
    padding: 0;
    background: none;
  }
  .photos {
    grid-template-columns: repeat(5, 1fr);
  }
  .tile {
    border-radius: 0;
    background: none;
  }
  .tile img {
    object-fit: contain;
    object-position: left;
  }
}
