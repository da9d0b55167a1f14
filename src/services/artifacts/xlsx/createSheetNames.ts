const MAX_NAME_LENGTH = 31;
const ILLEGAL_CHARACTERS = /[\\/?*[\]:\s]+/g;
/** Excel reserves this name for change tracking. */
const RESERVED_NAME = 'history';

function truncateName(name: string, maxLength: number): string {
  return name
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/[ ']+$/, '');
}

/** Returns names that Excel accepts and that differ from each other regardless of case. */
export function createSheetNames(requestedNames: string[]): string[] {
  const usedNames = new Set([RESERVED_NAME]);
  return requestedNames.map((requestedName, index) => {
    const cleanName = requestedName.replace(ILLEGAL_CHARACTERS, ' ').replace(/^[ ']+/, '');
    const baseName = truncateName(cleanName, MAX_NAME_LENGTH) || `Sheet${index + 1}`;
    let name = baseName;
    for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      name = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(name.toLowerCase());
    return name;
  });
}
