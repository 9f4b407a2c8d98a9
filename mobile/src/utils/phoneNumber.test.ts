import { createPhoneUrl } from './phoneNumber';

it.each([
  ['+48 75 123-45-67', 'tel:+48751234567'],
  ['(75) 123 45 67', 'tel:751234567'],
  ['+49 (0)6221 58/44', 'tel:+4962215844'],
  ['75 123 45 67 wew. 12', 'tel:751234567'],
  ['+48 111 222; +48 333 444', 'tel:+48111222'],
])('dials "%s" as %s', (text, expected) => {
  expect(createPhoneUrl(text)).toBe(expected);
});
