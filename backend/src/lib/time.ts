/** Truncates to the hour and formats as ISO 8601 in UTC: `2025-03-02T18:00:00Z`. */
export function formatStartOfHour(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DDTHH'.length)}:00:00Z`;
}
