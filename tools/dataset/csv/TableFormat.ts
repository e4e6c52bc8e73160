export interface TableFormat {
  fileName: string;
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  /** Column name by alternative header. */
  aliases: Readonly<Record<string, string>>;
}
