import { type Language, LANGUAGES } from '@okolo/common/localized';

import { createI18n, getMessages } from './createI18n';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the English keys, with each plural key in every form that `language` has. */
function getExpectedKeys(language: Language): string[] {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = flattenMessages(getMessages('en')).flatMap(([key]) =>
    PLURAL_SUFFIX.test(key) ? forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key],
  );
  return [...new Set(keys)].sort();
}

/** A singular may spell out its count, so `count` is left out. */
function getParametersByKey(language: Language) {
  return Object.fromEntries(
    flattenMessages(getMessages(language)).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      (text.match(/{{(?!count)\w+/g) ?? []).sort(),
    ]),
  );
}

describe.each(LANGUAGES)('the %s messages', language => {
  const messages = flattenMessages(getMessages(language));

  it('have every key and every plural form', () => {
    expect(messages.map(([key]) => key).sort()).toEqual(getExpectedKeys(language));
  });

  it('are never blank', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('use the same parameters as English', () => {
    expect(getParametersByKey(language)).toEqual(getParametersByKey('en'));
  });
});

it.each([
  [1, '1 miejsce'],
  [2, '2 miejsca'],
  [5, '5 miejsc'],
  [22, '22 miejsca'],
])('counts %i places in Polish as "%s"', (count, expected) => {
  expect(createI18n('pl').t('places.count', { count })).toBe(expected);
});
