/** The compiler holds the Dutch texts to exactly the keys of the English ones. */
export function bilingual<T>(texts: { en: T; nl: NoInfer<T> }): { en: T; nl: T } {
  return texts;
}
