import { defineTranslations } from '../../../i18n/defineTranslations';

export const errorTranslations = defineTranslations({
  en: {
    errorCodes: {
      broken_chain:
        'The course has a gap: segment {{segmentNumber}} does not start at {{nodeName}}, where the one before it ends.',
      segment_in_use: 'Take this segment out of these trails first: {{trailNames}}.',
      segment_too_short: 'The segment would begin and end at the same spot.',
      segment_too_long:
        'A segment can be at most {{maxLengthKm}} km long. Check that latitude comes before longitude.',
      split_at_junction: 'That point is too close to the end of the segment.',
      node_exists: 'The junction {{nodeName}} is already there.',
      node_has_segments: 'Delete the segments that end at this junction first.',
      node_in_use: 'A trail starts, ends or turns back at this junction: {{trailNames}}.',
      gpx_invalid_xml:
        'This is not a GPX file, or it is damaged at line {{line}}. Export it again as GPX.',
      gpx_invalid_encoding:
        'The file is not in the character encoding that it declares. Save it again as UTF-8.',
      gpx_wrong_format: 'This is a “{{rootElement}}” document, not GPX. Export the track as GPX.',
      gpx_invalid_point: 'The point at line {{line}} has no valid latitude and longitude.',
      gpx_waypoints_only:
        'The file holds only separate waypoints, with no track or route between them. Export the track itself.',
      gpx_no_track: 'The file holds no track or route.',
      gpx_track_too_short:
        'The track stays within about {{minLengthM}} m of one spot, which is too short for a trail.',
      gpx_track_too_long: 'The track is longer than {{maxLengthKm}} km. Divide it into stages.',
      gpx_too_many_tracks:
        'The file holds more than {{maxTrackCount}} tracks. Export only the one you need.',
      gpx_outside_town: 'The track lies outside the town: it starts at {{lat}}, {{lon}}.',
    },
    fieldCodes: {
      course_required: 'Choose the trail’s segments before publishing.',
      segment_not_found: 'A segment of this course has been split or deleted in the meantime.',
      whole_number: 'Enter a whole number, or leave the field empty.',
      invalid_points: 'Each line needs a latitude and a longitude, for example 52.2297, 21.0122.',
    },
  },
  pl: {
    errorCodes: {
      broken_chain:
        'Przebieg ma przerwę: odcinek {{segmentNumber}} nie zaczyna się w punkcie {{nodeName}}, w którym kończy się poprzedni.',
      segment_in_use: 'Najpierw usuń ten odcinek z tych szlaków: {{trailNames}}.',
      segment_too_short: 'Odcinek zaczynałby się i kończył w tym samym miejscu.',
      segment_too_long:
        'Odcinek może mieć najwyżej {{maxLengthKm}} km. Sprawdź, czy szerokość jest podana przed długością.',
      split_at_junction: 'Ten punkt leży zbyt blisko końca odcinka.',
      node_exists: 'W tym miejscu jest już rozdroże {{nodeName}}.',
      node_has_segments: 'Najpierw usuń odcinki, które kończą się na tym rozdrożu.',
      node_in_use: 'Na tym rozdrożu zaczyna się, kończy lub zawraca szlak: {{trailNames}}.',
      gpx_invalid_xml:
        'To nie jest plik GPX albo jest on uszkodzony w wierszu {{line}}. Wyeksportuj go ponownie jako GPX.',
      gpx_invalid_encoding:
        'Kodowanie znaków w pliku jest inne niż zadeklarowane. Zapisz go ponownie w UTF-8.',
      gpx_wrong_format: 'To dokument „{{rootElement}}”, a nie GPX. Wyeksportuj trasę jako GPX.',
      gpx_invalid_point:
        'Punkt w wierszu {{line}} nie ma poprawnej szerokości i długości geograficznej.',
      gpx_waypoints_only:
        'Plik zawiera tylko pojedyncze punkty, bez śladu ani trasy między nimi. Wyeksportuj sam ślad.',
      gpx_no_track: 'Plik nie zawiera żadnego śladu ani trasy.',
      gpx_track_too_short:
        'Trasa nie oddala się od jednego miejsca o więcej niż około {{minLengthM}} m, więc jest za krótka na szlak.',
      gpx_track_too_long: 'Trasa ma ponad {{maxLengthKm}} km. Podziel ją na etapy.',
      gpx_too_many_tracks:
        'Plik zawiera ponad {{maxTrackCount}} tras. Wyeksportuj tylko tę potrzebną.',
      gpx_outside_town: 'Trasa leży poza miastem: zaczyna się w punkcie {{lat}}, {{lon}}.',
    },
    fieldCodes: {
      course_required: 'Przed publikacją wybierz odcinki szlaku.',
      segment_not_found:
        'Jeden z odcinków tego przebiegu został w międzyczasie podzielony lub usunięty.',
      whole_number: 'Wpisz liczbę całkowitą albo zostaw puste pole.',
      invalid_points: 'W każdym wierszu podaj szerokość i długość, np. 52.2297, 21.0122.',
    },
  },
});
