type Messages = { [key: string]: string | Messages };

/** The keys of `Source`, plus the plural forms that Polish and Czech have and English lacks. */
type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [pluralKey: `${string}_${'few' | 'many'}`]: string };

/** Declares a feature's messages. English defines the keys and parameters that `t` accepts. */
export function defineTranslations<const English extends Messages>(translations: {
  en: English;
  pl: NoInfer<Translation<English>>;
  de: NoInfer<Translation<English>>;
  cs: NoInfer<Translation<English>>;
}) {
  return translations;
}
