/** Joins the parts that are present. */
export function joinDefined(parts: readonly (string | false | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
