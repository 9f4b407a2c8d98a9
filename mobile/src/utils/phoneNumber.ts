/** Returns a `tel:` URL for the first number in `text`, without an extension or the `(0)` trunk prefix. */
export function createPhoneUrl(text: string): string {
  const [firstNumber = ''] = text.replace('(0)', '').match(/\+?[\d(][\d\s()./-]*/) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
