import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../../components/common/Page';
import { UploadZone } from '../../../components/common/UploadZone';
import { trailType } from '../trailType';
import styles from './GpxImport.module.css';
import { GpxReview, type GpxUpload } from './GpxReview';

export function GpxImportPage() {
  const { t } = useTranslation('trails');
  const [upload, setUpload] = useState<GpxUpload | null>(null);

  return (
    <Page
      title={t('gpx.title')}
      description={t('gpx.description')}
      parent={{ label: t('title'), path: trailType.path }}
    >
      <UploadZone
        className={upload ? styles.compactZone : styles.largeZone}
        icon={FileUp}
        label={t(upload ? 'gpx.replaceFile' : 'gpx.chooseFile')}
        hint={upload?.file.name ?? t('gpx.fileHint')}
        accept=".gpx,application/gpx+xml"
        onFiles={([file]) => setUpload({ file, id: (upload?.id ?? 0) + 1 })}
      />
      {upload && <GpxReview key={upload.id} upload={upload} />}
    </Page>
  );
}
