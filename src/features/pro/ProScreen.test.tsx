import { screen } from '@testing-library/react-native';
import { createFaultyBilling } from '../../../test/fakeBilling';
import { pressButton } from '../../../test/support/pressControl';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { ProScreen } from './ProScreen';

async function renderProScreen(faults = {}, ownedSource?: 'legacy') {
  const billing = createFaultyBilling(ownedSource);
  Object.assign(billing.faults, faults);
  return renderScreen(ProScreen, createTestStore({ billing }).store);
}

test("shows the store's price", async () => {
  await renderProScreen();

  expect(await screen.findByRole('button', { name: 'Buy Pro for $14.99' })).toBeOnTheScreen();
});

test('thanks the buyer after a purchase', async () => {
  await renderProScreen();

  await pressButton(/^Buy Pro/);

  expect(await screen.findByText(/Pro is yours/)).toBeOnTheScreen();
});

test.each([
  [{ purchaseResult: { status: 'pending' } }, /waiting for approval/],
  [{ purchaseResult: { status: 'refused', storeMessage: 'Card declined' } }, 'Card declined'],
  [{ isUnreachable: true }, /Try again later/],
])('explains the purchase outcome %j', async (faults, expectedText) => {
  await renderProScreen(faults);

  await pressButton(/^Buy Pro/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows no message after a cancelled purchase', async () => {
  await renderProScreen({ purchaseResult: { status: 'cancelled' } });

  await pressButton(/^Buy Pro/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('restores Pro for a buyer of the earlier version', async () => {
  await renderProScreen({}, 'legacy');

  await pressButton('Restore purchase');

  expect(await screen.findByText('You bought the earlier version, so Pro is yours.')).toBeOnTheScreen();
});

test('opens the vehicle-data sign-in from the trial link', async () => {
  const { navigationActions } = await renderProScreen();

  await pressButton(/two weeks/);

  expect(navigationActions).toMatchObject([{ payload: { name: 'VehicleDataSettings' } }]);
});
