import { ChevronLeft, ChevronRight, ImagePlus, X } from 'lucide-react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMediaUpload } from '../../hooks/useMediaUpload';
import { resolveAssetUrl } from '../../lib/apiClient';
import { IconButton } from '../common/Button';
import { UploadZone } from '../common/UploadZone';
import { FieldGroup } from './Field';
import styles from './PhotoFields.module.css';
import { UploadList } from './UploadList';

const PHOTO_TYPES = 'image/*,.heic,.heif';

interface PhotoFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** Edits an ordered list of photo URLs. */
export function PhotoListField({ name, label, hint }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { getValues } = useFormContext<Record<string, string[]>>();
  const { field, fieldState } = useController<Record<string, string[]>>({ name });
  const { uploads, uploadFile, removeUpload } = useMediaUpload('photo');
  const photoUrls = field.value as string[];

  function addPhoto(photoUrl: string) {
    // Uploads finish after later renders, so the current value is read from the form.
    field.onChange([...new Set([...(getValues(name) as string[]), photoUrl])]);
  }

  function movePhoto(fromIndex: number, toIndex: number) {
    field.onChange(photoUrls.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, photoUrls[fromIndex]));
  }

  return (
    <FieldGroup label={label} hint={hint} errorCode={fieldState.error?.message}>
      <div className={styles.grid}>
        {photoUrls.map((photoUrl, index) => {
          const position = index + 1;
          return (
            <div key={photoUrl} className={styles.photo}>
              <img src={resolveAssetUrl(photoUrl)} alt={t('photos.photo', { position })} />
              <div className={styles.controls}>
                <IconButton
                  icon={ChevronLeft}
                  label={t('photos.moveEarlier', { position })}
                  disabled={index === 0}
                  onClick={() => movePhoto(index, index - 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('photos.moveLater', { position })}
                  disabled={position === photoUrls.length}
                  onClick={() => movePhoto(index, index + 1)}
                />
                <IconButton
                  icon={X}
                  label={t('photos.remove', { position })}
                  onClick={() => field.onChange(photoUrls.toSpliced(index, 1))}
                />
              </div>
            </div>
          );
        })}
        <UploadZone
          label={t('photos.drop')}
          icon={ImagePlus}
          accept={PHOTO_TYPES}
          multiple
          className={styles.tileZone}
          onFiles={files => files.forEach(file => uploadFile(file, media => addPhoto(media.url)))}
        />
      </div>
      <UploadList uploads={uploads} onDismiss={removeUpload} />
    </FieldGroup>
  );
}

/** Edits one photo URL, which is null when there is no photo. */
export function PhotoField({ name, label, hint }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { uploads, uploadFile, removeUpload } = useMediaUpload('photo');
  const photoUrl: string | null = field.value;

  return (
    <FieldGroup label={label} hint={hint} errorCode={fieldState.error?.message}>
      {photoUrl ? (
        <div className={styles.singlePhoto}>
          <img src={resolveAssetUrl(photoUrl)} alt={label} />
          <IconButton icon={X} label={t('photos.removeOne')} onClick={() => field.onChange(null)} />
        </div>
      ) : (
        <UploadZone
          label={t('photos.dropOne')}
          hint={t('photos.formats')}
          icon={ImagePlus}
          accept={PHOTO_TYPES}
          className={styles.singleZone}
          onFiles={([file]) => uploadFile(file, media => field.onChange(media.url))}
        />
      )}
      <UploadList uploads={uploads} onDismiss={removeUpload} />
    </FieldGroup>
  );
}
