/** Formats a count with a regular English noun: "1 hour", "2 hours". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
