import type { ApiSchemas } from '@okolo/common/api';
import { QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/common/Button';

export function PlaqueLink({ place }: { place: ApiSchemas['Place'] }) {
  const { t } = useTranslation('plaque');
  return (
    <LinkButton variant="text" icon={QrCode} to={`/places/${place.id}/plaque`}>
      {t('title')}
    </LinkButton>
  );
}
