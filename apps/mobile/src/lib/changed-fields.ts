/** What the user changed in a form. The rest may have changed elsewhere while it was open. */
export function changedFields<T extends object>(before: NoInfer<T>, after: T): Partial<T> {
  const changed = Object.entries(after).filter(
    ([field, value]) => before[field as keyof T] !== value,
  );
  return Object.fromEntries(changed) as Partial<T>;
}
