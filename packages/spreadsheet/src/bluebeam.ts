// What Bluebeam puts in the Subject of its list of markups, where nobody has typed a defect there.

export const MARKUP_TOOL =
  /^(arrow|callout|cloud\+?|ellipse|highlight|line|note|pen|poly(gon|line)|rectangle|stamp|text( box)?)$/i

/** Punch keys are named after their trades. */
export const TRADE =
  /^(architectural|carpentry|casework|ceilings?|clean(ing|up)|doors|drywall|electrical|flooring|general|glazing|hardware|hvac|lighting|masonry|mechanical|millwork|paint(ing)?|plumbing|roofing|til(e|ing))$/i

/** The end of a line that heads a group, as in "Electrical (12)". */
export const GROUP_COUNT = / \(\d+\)$/
