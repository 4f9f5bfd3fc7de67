/** "1 day", "5 days" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${pluralize(count, singularNoun)}`;
}

export function pluralize(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}
