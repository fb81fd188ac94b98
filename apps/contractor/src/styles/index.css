/* Old phones have no `gap` on flex boxes, no `aspect-ratio` and no `:has`, so none is used. */
@import "@fixvouch/theme/tokens.css";
@import "./base.css";
@import "./controls.css";
@import "./screens.css";
@import "./list.css";
@import "./photos.css";
@import "./print.css";
