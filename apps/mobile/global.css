@import "tailwindcss";
@import "uniwind";
@import "@fixvouch/theme/tokens.css";

/* Named, so that an entry in another folder that imports this file finds the classes too. */
@source "./{components,navigation,screens,services}";

@theme {
  --radius-lg: 10px;
}
