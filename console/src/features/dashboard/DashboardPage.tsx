import { useTranslation } from 'react-i18next';

import { Columns, Stack } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/StateViews';
import { useDashboard } from '../../hooks/useDashboard';
import { useFormat } from '../../hooks/useFormat';
import { useTown } from '../../hooks/useTown';
import { CountTiles } from './CountTiles';
import { SetupSteps } from './SetupSteps';
import { DraftsCard, MissingTranslationsCard } from './SummaryCards';
import { VersionCard } from './VersionCard';

export function DashboardPage() {
  const { t } = useTranslation('dashboard');
  const { localize } = useFormat();
  const town = useTown().data;
  const dashboardQuery = useDashboard();

  return (
    <Page title={t('title')} description={town && localize(town.name)}>
      <QueryView query={dashboardQuery}>
        {dashboard => (
          <>
            {!dashboard.setup.hasVersion && <SetupSteps setup={dashboard.setup} />}
            <CountTiles counts={dashboard.counts} />
            {(dashboard.setup.hasContent || dashboard.setup.hasVersion) && (
              <Columns>
                <Stack>
                  <DraftsCard dashboard={dashboard} />
                  <MissingTranslationsCard dashboard={dashboard} />
                </Stack>
                <VersionCard dashboard={dashboard} />
              </Columns>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
