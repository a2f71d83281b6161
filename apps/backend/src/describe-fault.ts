interface FaultFacts {
  type: string;
  code?: unknown;
  frames?: string[];
}

/** What may be logged of an error. Not its message: PostgreSQL and mail servers quote data there. */
export function describeFault(error: unknown): FaultFacts {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}
