/** True if any of `texts` contains `term`, ignoring case. An empty `term` matches everything. */
export function matchesSearch(term: string, ...texts: (string | null | undefined)[]): boolean {
  const lowerCaseTerm = term.toLowerCase();
  return texts.some((text) => (text ?? '').toLowerCase().includes(lowerCaseTerm));
}
