import { useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_KEY, useContentStore } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { useLanguage } from '../context/SettingsContext';
import { readGuideStops, readMissingAudioBytes } from '../offline/audioGuide';

export function useGuideStops() {
  const { database } = useContentStore();
  const { files } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'guideStops', language],
    queryFn: () => readGuideStops(database, files, language),
    staleTime: Infinity,
  });
}

export function useMissingAudioBytes() {
  const { database } = useContentStore();
  const { files } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'missingAudioBytes', language],
    queryFn: () => readMissingAudioBytes(database, files, language),
    staleTime: Infinity,
  });
}
