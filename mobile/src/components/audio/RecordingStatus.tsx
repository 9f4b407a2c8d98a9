import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../context/SettingsContext';
import { useStopPlayback } from '../../hooks/useStopPlayback';
import type { GuideStop } from '../../offline/audioGuide';
import { AppText } from '../common/AppText';
import { AudioDownloadBanner } from './AudioDownloadBanner';

/** Names the recording's language where it is a fallback. */
export function FallbackNote({ stop }: { stop: GuideStop }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (stop.recordingLanguage === language) {
    return null;
  }
  return (
    <AppText variant="caption" color="warningText">
      {t(stop.recordingLanguage === 'en' ? 'audio.fallback.en' : 'audio.fallback.pl')}
    </AppText>
  );
}

/** Offers a download if the recording is missing or failed to play. */
export function RecordingProblemBanner({ stop }: { stop: GuideStop }) {
  const { t } = useTranslation();
  const { status, togglePlayback } = useStopPlayback(stop);

  if (!stop.isDownloaded) {
    return (
      <AudioDownloadBanner title={t('audio.needsDownload')} message={t('audio.download.hint')} />
    );
  }
  if (status === 'failed') {
    return (
      <AudioDownloadBanner
        title={t('audio.failed.title')}
        message={t('audio.failed.message')}
        onDownloaded={togglePlayback}
      />
    );
  }
  return null;
}
