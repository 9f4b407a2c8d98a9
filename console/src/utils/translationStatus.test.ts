import { EMPTY_LOCALIZED, getTranslationStatus } from './translationStatus';

const name = { ...EMPTY_LOCALIZED, pl: 'Ratusz', en: 'Town Hall', de: 'Rathaus', cs: '  ' };
const description = { ...EMPTY_LOCALIZED, pl: 'Z 1612 roku.', en: 'From 1612.' };

describe('getTranslationStatus', () => {
  it('is complete when every field has text in the language', () => {
    expect(getTranslationStatus([name, description], 'en')).toBe('complete');
  });

  it('is partial when a field has text only in other languages', () => {
    expect(getTranslationStatus([name, description], 'de')).toBe('partial');
  });

  it('is missing when the language has only whitespace', () => {
    expect(getTranslationStatus([name, description], 'cs')).toBe('missing');
  });

  it('ignores a field that is blank in every language', () => {
    expect(getTranslationStatus([name, EMPTY_LOCALIZED], 'de')).toBe('complete');
  });

  it('is missing when all fields are blank', () => {
    expect(getTranslationStatus([EMPTY_LOCALIZED], 'pl')).toBe('missing');
  });
});
