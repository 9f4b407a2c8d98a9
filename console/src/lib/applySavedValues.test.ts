import { createFormControl } from 'react-hook-form';

import { applySavedValues } from './applySavedValues';

const SUBMITTED_VALUES = { website: 'example.org', photoUrls: ['a.jpg'] };
const SAVED_VALUES = { ...SUBMITTED_VALUES, website: 'https://example.org' };

/** Returns a form that holds `currentValues` when the response to the save arrives. */
function completeSave(currentValues: typeof SUBMITTED_VALUES) {
  const form = createFormControl({ defaultValues: { website: '', photoUrls: [] as string[] } });
  form.subscribe({ formState: { isDirty: true }, callback: jest.fn() });
  form.reset(currentValues, { keepDefaultValues: true });
  applySavedValues(form, SUBMITTED_VALUES, SAVED_VALUES);
  return form;
}

describe('applySavedValues', () => {
  it('takes the saved value of a field that is unchanged since the submission', () => {
    expect(completeSave(SUBMITTED_VALUES).getValues()).toEqual(SAVED_VALUES);
  });

  it('keeps the value of a field that was edited since the submission', () => {
    const photoUrls = ['a.jpg', 'b.jpg'];

    const form = completeSave({ ...SUBMITTED_VALUES, photoUrls });

    expect(form.getValues()).toEqual({ ...SAVED_VALUES, photoUrls });
  });

  it('keeps an edit that restored the value from before the save', () => {
    const form = completeSave({ ...SUBMITTED_VALUES, website: '' });

    expect(form.getValues('website')).toBe('');
  });
});
