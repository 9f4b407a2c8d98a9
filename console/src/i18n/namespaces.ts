import { audioStopTranslations } from '../features/audioStops/translations';
import { authTranslations } from '../features/auth/translations';
import { baseMapTranslations } from '../features/baseMap/translations';
import { contentTranslations } from '../features/content/translations';
import { dashboardTranslations } from '../features/dashboard/translations';
import { editorTranslations } from '../features/editors/translations';
import { eventTranslations } from '../features/events/translations';
import { newsTranslations } from '../features/news/translations';
import { osmImportTranslations } from '../features/osmImport/translations';
import { placeTranslations } from '../features/places/translations';
import { plaqueTranslations } from '../features/plaque/translations';
import { publishingTranslations } from '../features/publishing/translations';
import { pushTranslations } from '../features/push/translations';
import { townTranslations } from '../features/town/translations';
import { trailTranslations } from '../features/trails/translations';
import { commonTranslations } from './commonTranslations';
import { errorTranslations } from './errorTranslations';

export const NAMESPACES = {
  common: commonTranslations,
  errors: errorTranslations,
  audioStops: audioStopTranslations,
  auth: authTranslations,
  baseMap: baseMapTranslations,
  content: contentTranslations,
  dashboard: dashboardTranslations,
  editors: editorTranslations,
  events: eventTranslations,
  news: newsTranslations,
  osmImport: osmImportTranslations,
  places: placeTranslations,
  plaque: plaqueTranslations,
  publishing: publishingTranslations,
  push: pushTranslations,
  town: townTranslations,
  trails: trailTranslations,
};

export type Namespace = keyof typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in Namespace]: (typeof NAMESPACES)[Name]['en'] };
  }
}
