/** Joins the non-empty parts with commas, which a screen reader speaks as pauses. */
export const buildAccessibilityLabel = (
  ...parts: (string | false | undefined)[]
): string => parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
