/** A refused connection to a name with several addresses has its message one level down. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with one line for the person who ran it. */
export function exitWith(what: string, error: unknown): never {
  console.error(`${what}: ${causeOf(error)}`);
  process.exit(1);
}
