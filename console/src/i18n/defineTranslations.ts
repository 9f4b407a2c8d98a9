/** The keys of `English`, with each `_other` plural replaced by Polish `_few` and `_many`. */
type PolishTranslations<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_few` | `${Stem}_many` : Key
  ]: English[Key] extends string ? string : PolishTranslations<English[Key]>;
};

/** Makes a missing key or plural form a compile error. */
export function defineTranslations<English>(translations: {
  en: English;
  pl: NoInfer<PolishTranslations<English>>;
}) {
  return translations;
}
