import { X } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import type { Upload } from '../../hooks/useMediaUpload';
import { getErrorMessage } from '../../lib/apiErrors';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/Button';
import { ProgressBar } from '../common/Progress';

interface UploadListProps {
  uploads: Upload[];
  onDismiss: (uploadId: number) => void;
}

export function UploadList({ uploads, onDismiss }: UploadListProps) {
  const { t } = useTranslation();
  return uploads.map(({ id, fileName, fraction, error }) =>
    error ? (
      <Banner
        key={id}
        tone="danger"
        title={t('upload.failed', { fileName })}
        actions={<IconButton icon={X} label={t('actions.close')} onClick={() => onDismiss(id)} />}
      >
        {getErrorMessage(error)}
      </Banner>
    ) : (
      <ProgressBar
        key={id}
        label={t(fraction < 1 ? 'upload.progress' : 'upload.processing', { fileName })}
        fraction={fraction}
      />
    ),
  );
}
