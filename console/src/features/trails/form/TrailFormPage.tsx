import { useTranslation } from 'react-i18next';

import { Card, Columns } from '../../../components/common/Layout';
import { QueryView } from '../../../components/common/StateViews';
import { LanguageTabs } from '../../../components/form/LanguageTabs';
import { LocalizedField } from '../../../components/form/LocalizedField';
import { SelectField } from '../../../components/form/SelectField';
import { ContentFormPage } from '../../content/ContentFormPage';
import { trailType } from '../trailType';
import { useTrailNetwork } from '../useTrailNetwork';
import { ColourField } from './ColourField';
import { CourseEditor } from './CourseEditor';
import styles from './TrailForm.module.css';
import { toFormValues, toInput } from './trailValues';

const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;

export function TrailFormPage() {
  const { t } = useTranslation('trails');
  const networkQuery = useTrailNetwork();

  return (
    <ContentFormPage type={trailType} toFormValues={toFormValues} toInput={toInput}>
      <Columns className={styles.equalHeights}>
        <Card>
          <LanguageTabs fieldNames={['name', 'description']}>
            <LocalizedField name="name" label={t('fields.name')} requirePolish="toPublish" />
            <LocalizedField name="description" label={t('fields.description')} rowCount={3} />
          </LanguageTabs>
        </Card>
        <Card>
          <ColourField />
          <SelectField
            name="difficulty"
            label={t('fields.difficulty')}
            options={DIFFICULTIES.map(value => ({ value, label: t(`difficulty.${value}`) }))}
          />
        </Card>
      </Columns>
      <QueryView query={networkQuery}>{network => <CourseEditor network={network} />}</QueryView>
    </ContentFormPage>
  );
}
