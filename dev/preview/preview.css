/* Text fields as a phone draws them: in the page's font, with no focus ring or resize handle. */
input,
textarea {
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  outline: none;
  resize: none;
}

/* A covered screen keeps its size. With `display: none` its list would draw rows without end. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A markup's capture finds the text's baseline with an inline image, which Tailwind makes a block. */
body > div > img {
  display: inline;
}
