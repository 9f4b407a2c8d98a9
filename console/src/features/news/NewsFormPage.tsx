import type { ApiSchemas } from '@okolo/common/api';
import { useTranslation } from 'react-i18next';

import { Card, Columns } from '../../components/common/Layout';
import { QueryView } from '../../components/common/StateViews';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { PhotoField } from '../../components/form/PhotoFields';
import { TownTimeField } from '../../components/form/TownTimeField';
import { useTown } from '../../hooks/useTown';
import { fromTownTimeInput, toTownTimeInput } from '../../utils/townTimeInput';
import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { ContentFormPage } from '../content/ContentFormPage';
import { newsType, type NewsItem } from './newsType';

function toFormValues(item: NewsItem | undefined, timeZone: string) {
  return {
    title: item?.title ?? EMPTY_LOCALIZED,
    lead: item?.lead ?? EMPTY_LOCALIZED,
    body: item?.body ?? EMPTY_LOCALIZED,
    imageUrl: item?.imageUrl ?? null,
    publishedAt: toTownTimeInput(item?.publishedAt ?? Date.now(), timeZone),
  };
}

function toInput(
  values: ReturnType<typeof toFormValues>,
  timeZone: string,
): ApiSchemas['NewsItemInput'] {
  return { ...values, publishedAt: fromTownTimeInput(values.publishedAt, timeZone) };
}

export function NewsFormPage() {
  return (
    <QueryView query={useTown()}>
      {({ timeZone }) => (
        <ContentFormPage
          type={newsType}
          toFormValues={item => toFormValues(item, timeZone)}
          toInput={values => toInput(values, timeZone)}
        >
          <NewsFields timeZone={timeZone} />
        </ContentFormPage>
      )}
    </QueryView>
  );
}

function NewsFields({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation('news');
  return (
    <Columns>
      <Card>
        <LanguageTabs fieldNames={['title', 'lead', 'body']}>
          <LocalizedField name="title" label={t('fields.title')} requirePolish="toPublish" />
          <LocalizedField
            name="lead"
            label={t('fields.lead')}
            hint={t('fields.leadHint')}
            rowCount={2}
          />
          <LocalizedField name="body" label={t('fields.body')} rowCount={10} />
        </LanguageTabs>
      </Card>
      <Card>
        <PhotoField name="imageUrl" label={t('fields.photo')} />
        <TownTimeField
          name="publishedAt"
          label={t('fields.publishedAt')}
          hint={t('fields.publishedAtHint')}
          timeZone={timeZone}
        />
      </Card>
    </Columns>
  );
}
