import type { ApiSchemas } from '@okolo/common/api';
import { useQuery } from '@tanstack/react-query';
import { Printer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Columns, Stack } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/StateViews';
import { useFormat } from '../../hooks/useFormat';
import { getJson } from '../../lib/apiClient';
import { Plaque, type PlaqueProps } from './Plaque';
import styles from './PlaquePage.module.css';

async function fetchPlaque(placePath: string): Promise<PlaqueProps> {
  const [place, plaque, town] = await Promise.all([
    getJson<ApiSchemas['Place']>(placePath),
    getJson<ApiSchemas['Plaque']>(`${placePath}/plaque`),
    getJson<ApiSchemas['TownSettings']>('/town'),
  ]);
  return { place, plaque, town };
}

export function PlaquePage() {
  const { t } = useTranslation('plaque');
  const { localize } = useFormat();
  const placePath = `/places/${useParams().itemId}`;
  const plaqueQuery = useQuery({
    queryKey: ['plaque', placePath],
    queryFn: () => fetchPlaque(placePath),
  });
  const { data } = plaqueQuery;
  const placeName = data && localize(data.place.name);

  return (
    <>
      <div className={styles.screenOnly}>
        <Page
          title={t('title')}
          parent={{ label: placeName || t('backToPlace'), path: placePath }}
          actions={
            <Button
              variant="primary"
              icon={Printer}
              disabled={!data}
              onClick={() => window.print()}
            >
              {t('print')}
            </Button>
          }
        >
          <QueryView query={plaqueQuery}>{props => <PlaquePreview {...props} />}</QueryView>
        </Page>
      </div>
      <div className={styles.printOnly}>{data && <Plaque {...data} />}</div>
    </>
  );
}

function PlaquePreview(props: PlaqueProps) {
  const { t } = useTranslation('plaque');
  const { place, plaque } = props;
  return (
    <Columns>
      <div className={styles.preview}>
        <Plaque {...props} />
      </div>
      <Stack>
        {place.status === 'draft' && <Banner tone="warning">{t('draftWarning')}</Banner>}
        <Card title={t('usage.title')}>
          <p>{t('usage.scanning')}</p>
          <a href={plaque.pageUrl} target="_blank" rel="noreferrer">
            {t('usage.openPage')}
          </a>
        </Card>
        <Card title={t('printing.title')}>
          <p>{t('printing.size')}</p>
          <a href={plaque.qrCodeUrl} download={`qr-${place.id}.svg`}>
            {t('printing.download')}
          </a>
        </Card>
      </Stack>
    </Columns>
  );
}
