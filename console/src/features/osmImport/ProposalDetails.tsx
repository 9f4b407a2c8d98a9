import { LANGUAGES } from '@okolo/common/localized';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/common/Button';
import { Checkbox } from '../../components/common/Filters';
import { Card } from '../../components/common/Layout';
import { useFormat } from '../../hooks/useFormat';
import { useTrailFormat } from '../trails/useTrailFormat';
import styles from './ProposalReview.module.css';
import { isTrail, type Proposal } from './proposals';
import type { Selection } from './useSelection';

interface ProposalDetailsProps {
  proposal: Proposal;
  selection: Selection;
}

export function ProposalDetails({ proposal, selection }: ProposalDetailsProps) {
  const { t } = useTranslation('osmImport');
  const { localize } = useFormat();
  const { formatLength } = useTrailFormat();
  const record = selection.recordsByOsmId.get(proposal.osmId);
  const names = new Set(LANGUAGES.map(language => proposal.name[language]).filter(Boolean));
  names.delete(localize(proposal.name));

  const facts = isTrail(proposal)
    ? [
        { label: t('details.length'), value: formatLength(proposal.lengthKm * 1000) },
        {
          label: t('details.course'),
          value: t(proposal.isPartial ? 'details.partial' : 'details.complete'),
        },
      ]
    : [
        { label: t('details.category'), value: t(`groups.${proposal.categoryId}`) },
        { label: t('details.address'), value: proposal.addressText },
        { label: t('details.phone'), value: proposal.phone },
        { label: t('details.website'), value: proposal.website },
        { label: t('details.openingNotes'), value: localize(proposal.openingNotes) },
      ];
  const action = record ? (
    <LinkButton size="small" to={`/${isTrail(proposal) ? 'trails' : 'places'}/${record.id}`}>
      {t('details.edit')}
    </LinkButton>
  ) : (
    <Checkbox
      label={t('details.select')}
      checked={selection.selectedIds.has(proposal.osmId)}
      onChange={event => selection.setSelected([proposal.osmId], event.target.checked)}
    />
  );

  return (
    <Card title={localize(proposal.name)} actions={action}>
      <dl className={styles.details}>
        {[...facts, { label: t('details.otherNames'), value: [...names].join(', ') }]
          .filter(fact => fact.value)
          .map(fact => (
            <Fragment key={fact.label}>
              <dt className="muted">{fact.label}</dt>
              <dd>{fact.value}</dd>
            </Fragment>
          ))}
      </dl>
    </Card>
  );
}
