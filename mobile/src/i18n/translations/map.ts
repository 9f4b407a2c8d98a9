import { defineTranslations } from '../defineTranslations';

export const map = defineTranslations({
  en: {
    label: 'Map of the town',
    attribution: '© OpenStreetMap contributors',
    locate: 'Show my position',
    locationDenied: 'Allow location to see your position.',
    locationUnavailable: 'No position yet. Check that location is switched on.',
    outsideMap: 'You are outside the area of this map.',
    showTown: 'Show the town',
    noPlaces: 'No places in this category.',
  },
  pl: {
    label: 'Mapa miasta',
    attribution: '© autorzy OpenStreetMap',
    locate: 'Pokaż moją pozycję',
    locationDenied: 'Zezwól na lokalizację, aby widzieć swoją pozycję.',
    locationUnavailable: 'Brak pozycji. Sprawdź, czy lokalizacja jest włączona.',
    outsideMap: 'Jesteś poza obszarem tej mapy.',
    showTown: 'Pokaż miasto',
    noPlaces: 'Brak miejsc w tej kategorii.',
  },
  de: {
    label: 'Karte der Stadt',
    attribution: '© OpenStreetMap-Mitwirkende',
    locate: 'Meinen Standort zeigen',
    locationDenied: 'Erlauben Sie den Standort, um Ihre Position zu sehen.',
    locationUnavailable: 'Noch keine Position. Ist die Ortung eingeschaltet?',
    outsideMap: 'Sie sind außerhalb dieser Karte.',
    showTown: 'Stadt zeigen',
    noPlaces: 'Keine Orte in dieser Kategorie.',
  },
  cs: {
    label: 'Mapa města',
    attribution: '© přispěvatelé OpenStreetMap',
    locate: 'Ukázat moji polohu',
    locationDenied: 'Povolte polohu a uvidíte, kde jste.',
    locationUnavailable: 'Poloha zatím není známa. Zkontrolujte, zda je zapnutá.',
    outsideMap: 'Jste mimo oblast této mapy.',
    showTown: 'Ukázat město',
    noPlaces: 'V této kategorii nejsou žádná místa.',
  },
});
