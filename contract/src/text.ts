/** Returns the length of `text` in Unicode code points, which is how PostgreSQL counts it. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
