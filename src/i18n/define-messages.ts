interface EnglishPlural {
  zero?: string;
  one: string;
  other: string;
}

/** Arabic has six plural categories. `zero` falls back to `other`. */
interface ArabicPlural extends EnglishPlural {
  two: string;
  few: string;
  many: string;
}

type ArabicMessages<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? ArabicPlural
      : ArabicMessages<English[Key]>;
};

/** The dotted path of every message in a tree of messages. */
export type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

/** Pairs the two languages of one namespace, so that a missing Arabic key is a type error. */
export function defineMessages<English>(
  en: English,
  ar: NoInfer<ArabicMessages<English>>,
): { en: English; ar: ArabicMessages<English> } {
  return { en, ar };
}
