import { classifyQrContent, parsePlaquePlaceId } from './qrContent';

describe('classifyQrContent', () => {
  it.each([
    ['https://example.org/Menu?day=1', 'https://example.org/Menu?day=1'],
    ['http://example.org', 'http://example.org'],
    ['HTTPS://EXAMPLE.ORG/MENU', 'https://EXAMPLE.ORG/MENU'],
    [' https://example.org/\n', 'https://example.org/'],
    ['https://żółw.example/młyn', 'https://żółw.example/młyn'],
  ])('opens %j', (scannedText, url) => {
    expect(classifyQrContent(scannedText)).toEqual({ kind: 'webAddress', url });
  });

  it.each([
    'javascript:alert(1)',
    'JavaScript:alert("a b")',
    'file:///data/notes.txt',
    'intent://scan/#Intent;scheme=zxing;end',
    'ftp://example.org',
    'mailto:office@example.org',
    'tel:+48 75 123 45 67',
    'WIFI:S:Town Hall;T:nopass;;',
    'https://',
  ])('refuses %j', text => {
    expect(classifyQrContent(text)).toEqual({ kind: 'unsupportedLink', text });
  });

  it.each([
    'Welcome to the castle',
    'Note: closed on Monday',
    'Tel: 75 123 45 67',
    'Open:9-17 daily',
    '10:30',
    'https://example.org has the menu',
    'Line one\nLine two',
  ])('shows %j as text', text => {
    expect(classifyQrContent(text)).toEqual({ kind: 'text', text });
  });
});

describe('parsePlaquePlaceId', () => {
  it.each([
    'https://guide.example/town/p/ab-12',
    'https://guide.example/town/p/ab-12/',
    'https://guide.example/town/p/ab-12?lang=de',
    'https://GUIDE.EXAMPLE/TOWN/P/AB-12',
  ])('reads the id of %s', url => {
    expect(parsePlaquePlaceId(url, 'https://guide.example/town/')).toBe('ab-12');
  });

  it.each([
    'https://other.example/p/ab-12',
    'https://guide.example.other.example/p/ab-12',
    'https://guide.example/p/',
    'https://guide.example/p/ab-12/photos',
  ])('does not recognize %s', url => {
    expect(parsePlaquePlaceId(url, 'https://guide.example')).toBeNull();
  });
});
