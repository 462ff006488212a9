/** A phone needs none: its controls ask the guard, and a view here would take a scroll too. */
export const TapShield = () => null;
