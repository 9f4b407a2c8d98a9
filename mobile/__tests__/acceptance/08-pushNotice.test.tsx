import { screen } from '@testing-library/react-native';

import { createLocalized, createNewsItem } from '../support/factories';
import { launchApp } from '../support/renderApp';
import { createNotice, serveFeed } from '../support/residentRoutes';
import {
  createNotifiablePhone,
  emitNotice,
  pressLatestNotification,
} from '../support/residentSteps';

describe('acceptance check 8: a notice that targets a news item published after the package', () => {
  it('reaches the device, and a tap opens the news item', async () => {
    const phone = await launchApp(await createNotifiablePhone());
    const newsItem = createNewsItem({ body: createLocalized({ en: 'It has three arches.' }) });
    serveFeed(phone.server, { news: [newsItem] });

    await emitNotice(phone, createNotice({ targetType: 'news', targetId: newsItem.id }));
    await pressLatestNotification(phone);

    expect(phone.services.notifications.shown).toMatchObject([{ title: 'Bridge closed' }]);
    expect(await screen.findByText('It has three arches.')).toBeVisible();
  });
});
