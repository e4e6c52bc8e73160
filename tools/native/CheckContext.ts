export interface CheckContext {
  projectRoot: string;
  /** A temporary directory for everything that a check generates. */
  outputDirectory: string;
}

/** Returns one message per problem. Throws when a tool that it runs fails. */
export type Check = (context: CheckContext) => string[];
