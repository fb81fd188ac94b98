.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(92px, 1fr));
  gap: 8px;
}

/* The fault itself is shown larger than the photos that answer it. */
@media screen {
  .to-do > .photos {
    grid-template-columns: repeat(auto-fill, minmax(128px, 1fr));
  }
}

.tile {
  position: relative;
  display: block;
  width: 100%;
  overflow: hidden;
  border-radius: 10px;
  background: var(--color-muted);

  &::before {
    content: "";
    display: block;
    padding-top: 75%;
  }
  img {
    object-fit: cover;
  }
  img:not([src]) {
    opacity: 0;
  }
}

.tile img,
.gap,
.viewer,
.viewer-frame * {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.gap {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 4px;
  color: var(--color-muted-foreground);
  font-size: 12px;
  line-height: 1.2;
  text-align: center;

  svg {
    width: 20px;
    height: 20px;
  }
}

/* What lies over a photo is white on black in both themes. */
.tile-state {
  position: absolute;
  bottom: 0;
  display: grid;
  place-items: center;
  width: 100%;
  height: 24px;
  padding: 0 8px;
  background: #000b;
  color: white;
  font-size: 12px;

  progress {
    width: 100%;
    accent-color: var(--color-success);
  }
}

.draft-photo {
  position: relative;
}

.remove {
  position: absolute;
  top: -8px;
  right: -8px;
  width: 48px;
  height: 48px;

  svg {
    display: block;
    margin: auto;
    padding: 4px;
    border-radius: 50%;
    background: #000b;
    color: white;
  }
}

.viewer {
  position: fixed;
  z-index: 3;
  display: grid;
  grid-template-rows: auto 1fr auto;
  background: black;
  color: white;

  h1 {
    font-size: 1rem;
    text-align: center;
  }
  .button,
  .icon-button {
    background: #262626;
  }
  .button {
    margin: 0 auto;
    padding: 0 20px;
    border-radius: 24px;
  }
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 80px;
  padding: 16px;
}

.viewer-frame {
  position: relative;
  overflow: auto;
  outline: 0;

  .zoomed {
    width: 300%;
    height: 300%;
  }
  img {
    object-fit: contain;
  }
}
