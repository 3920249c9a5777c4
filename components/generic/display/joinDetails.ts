/** One line of the details that are known. */
export function joinDetails(
  ...details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(' · ');
}
