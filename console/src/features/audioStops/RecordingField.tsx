import type { Localized } from '@okolo/common/localized';
import { AudioLines, Trash2 } from 'lucide-react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/Button';
import { UploadZone } from '../../components/common/UploadZone';
import { FieldGroup } from '../../components/form/Field';
import { useActiveLanguage } from '../../components/form/LanguageTabs';
import { UploadList } from '../../components/form/UploadList';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import { resolveAssetUrl } from '../../lib/apiClient';
import styles from './RecordingField.module.css';

interface RecordingValues {
  audioUrl: Localized;
}

/** Edits the recording of the language whose tab is open. */
export function RecordingField() {
  const { t } = useTranslation('audioStops');
  const language = useActiveLanguage();
  const name = `audioUrl.${language}` as const;
  const { setValue } = useFormContext<RecordingValues>();
  const { errors } = useFormState<RecordingValues>();
  const audioUrl = useWatch<RecordingValues, typeof name>({ name });
  const { uploads, uploadFile, removeUpload } = useMediaUpload('audio');

  // An upload keeps the `name` that it started with, even if another tab is open when it ends.
  const setAudioUrl = (url: string) =>
    setValue(name, url, { shouldDirty: true, shouldValidate: true });

  return (
    <FieldGroup label={t('fields.recording')} errorCode={errors.audioUrl?.[language]?.message}>
      {audioUrl ? (
        <div className={styles.player}>
          <audio
            controls
            preload="metadata"
            src={resolveAssetUrl(audioUrl)}
            aria-label={t('fields.recording')}
          />
          <IconButton
            icon={Trash2}
            label={t('fields.removeRecording')}
            onClick={() => setAudioUrl('')}
          />
        </div>
      ) : (
        <UploadZone
          label={t('fields.dropRecording')}
          hint={t('fields.recordingFormats')}
          icon={AudioLines}
          accept="audio/*,.mp3,.wav,.m4a,.ogg"
          onFiles={([file]) => uploadFile(file, media => setAudioUrl(media.url))}
        />
      )}
      <UploadList uploads={uploads} onDismiss={removeUpload} />
    </FieldGroup>
  );
}
