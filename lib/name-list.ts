/** Edits a list of colour or size names. Names that differ only in case are the same name. */

export interface NameOption {
  name: string;
  /** The name in the interface language. */
  label: string;
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Appends `name`, unless it is in `sortOrder`: then it goes before the first name that follows it there. */
function addName(names: readonly string[], name: string, sortOrder: readonly string[]): string[] {
  if (names.some((other) => isSameName(other, name))) return [...names];
  const rank = sortOrder.indexOf(name);
  const index = rank < 0 ? -1 : names.findIndex((other) => sortOrder.indexOf(other) > rank);
  return index < 0 ? [...names, name] : [...names.slice(0, index), name, ...names.slice(index)];
}

export function toggleName(names: readonly string[], name: string, sortOrder: readonly string[] = []): string[] {
  return names.includes(name) ? names.filter((other) => other !== name) : addName(names, name, sortOrder);
}

/** Appends the comma-separated names of `text`. One that matches an option takes that option's spelling. */
export function addTypedNames(names: readonly string[], text: string, options: readonly NameOption[]): string[] {
  return text
    .split(/[,，、]/)
    .map((typed) => typed.trim())
    .filter(Boolean)
    .map((typed) => options.find(({ name, label }) => isSameName(name, typed) || label === typed)?.name ?? typed)
    .reduce((result, name) => addName(result, name, []), [...names]);
}
