import { installGuide, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';

test("a trail's name stays in view after its map has scrolled away", async ({ phone }) => {
  await installGuide(phone);
  await openTab(phone, 'Trails');
  await phone.getByRole('button', { name: 'Castle Loop' }).click();

  await phone.getByRole('listitem').last().scrollIntoViewIfNeeded();

  await expect(phone.getByRole('heading', { name: 'Castle Loop' })).not.toBeInViewport();
  await expect(phone.getByText('Castle Loop').last()).toBeInViewport();
});
