import { defineTranslations } from '../defineTranslations';

export const scanner = defineTranslations({
  en: {
    title: 'QR scanner',
    hint: 'Point the camera at a QR code',
    torchOn: 'Turn on the torch',
    torchOff: 'Turn off the torch',
    textTitle: 'Scanned text',
    refusedTitle: 'This link can’t be opened',
    refusedMessage: 'Okolo opens only web addresses that start with http or https.',
    copy: 'Copy',
    copied: 'Copied',
    scanAgain: 'Scan again',
    permission: {
      title: 'Allow the camera',
      message:
        'Okolo uses the camera to read the QR codes on signs and plaques. It saves no pictures.',
      deniedTitle: 'Camera access is off',
      allow: 'Continue',
    },
    cameraError: {
      title: 'The camera isn’t available',
      message: 'Close other apps that use it, then try again.',
    },
  },
  pl: {
    title: 'Skaner QR',
    hint: 'Skieruj aparat na kod QR',
    torchOn: 'Włącz latarkę',
    torchOff: 'Wyłącz latarkę',
    textTitle: 'Zeskanowany tekst',
    refusedTitle: 'Nie można otworzyć tego linku',
    refusedMessage: 'Okolo otwiera tylko adresy zaczynające się od http lub https.',
    copy: 'Kopiuj',
    copied: 'Skopiowano',
    scanAgain: 'Skanuj ponownie',
    permission: {
      title: 'Zezwól na użycie aparatu',
      message: 'Okolo używa aparatu do odczytu kodów QR z tablic i tabliczek. Nie zapisuje zdjęć.',
      deniedTitle: 'Dostęp do aparatu jest wyłączony',
      allow: 'Dalej',
    },
    cameraError: {
      title: 'Aparat jest niedostępny',
      message: 'Zamknij inne aplikacje, które go używają, i spróbuj ponownie.',
    },
  },
  de: {
    title: 'QR-Scanner',
    hint: 'Kamera auf den Code richten',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    textTitle: 'Gescannter Text',
    refusedTitle: 'Dieser Link lässt sich nicht öffnen',
    refusedMessage: 'Okolo öffnet nur Webadressen, die mit http oder https beginnen.',
    copy: 'Kopieren',
    copied: 'Kopiert',
    scanAgain: 'Erneut scannen',
    permission: {
      title: 'Kamera erlauben',
      message:
        'Okolo liest mit der Kamera QR-Codes auf Schildern und Tafeln. Bilder werden nicht gespeichert.',
      deniedTitle: 'Kamerazugriff ist aus',
      allow: 'Weiter',
    },
    cameraError: {
      title: 'Die Kamera ist nicht verfügbar',
      message: 'Schließen Sie andere Apps, die sie nutzen, und versuchen Sie es erneut.',
    },
  },
  cs: {
    title: 'Čtečka QR',
    hint: 'Namiřte fotoaparát na QR kód',
    torchOn: 'Zapnout svítilnu',
    torchOff: 'Vypnout svítilnu',
    textTitle: 'Naskenovaný text',
    refusedTitle: 'Tento odkaz nelze otevřít',
    refusedMessage: 'Aplikace otevírá jen webové adresy začínající na http nebo https.',
    copy: 'Kopírovat',
    copied: 'Zkopírováno',
    scanAgain: 'Skenovat znovu',
    permission: {
      title: 'Povolte fotoaparát',
      message: 'Aplikace čte fotoaparátem QR kódy na cedulích a tabulkách. Žádné snímky neukládá.',
      deniedTitle: 'Přístup k fotoaparátu je vypnutý',
      allow: 'Pokračovat',
    },
    cameraError: {
      title: 'Fotoaparát není k dispozici',
      message: 'Zavřete ostatní aplikace, které ho používají, a zkuste to znovu.',
    },
  },
});
