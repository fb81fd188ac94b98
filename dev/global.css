/* Uniwind takes its style sheet from the project that is being bundled. */
@import "../apps/mobile/global.css";
