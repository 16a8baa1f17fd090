import {screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {
  createOffers,
  createPayment,
  createPlanOverview,
  DECLINED_PAYMENT,
} from '../../../test/planFixtures';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

function renderPlan(overrides = {}, responses = {}) {
  return renderApp({
    initialUrl: '/plan',
    responses: {'GET /plans': createPlanOverview(overrides), ...responses},
  });
}

test('the chosen plan is the one that is paid for', async () => {
  await renderPlan();

  await userEvent.press(await screen.findByRole('radio', {name: /Business/}));
  await pressButton('Pay with mobile money');

  expect(await screen.findByRole('button', {name: 'Pay TSh 60,000'})).toBeOnTheScreen();
});

test('an upgrade shows the forfeited days', async () => {
  await renderPlan({
    plan: 'pro',
    offers: createOffers({kind: 'renewal'}, {kind: 'upgrade', forfeitedDays: 12}),
  });

  expect(
    await screen.findByText('Starts today. You give up 12 days left on Pro.'),
  ).toBeOnTheScreen();
});

test('a plan that is not offered is disabled and says why', async () => {
  await renderPlan({
    plan: 'business',
    expiresAt: '2027-02-03T07:00:00.000Z',
    offers: createOffers({kind: 'after_expiry'}, {kind: 'renewal'}),
    suggestedPlan: 'business',
  });

  expect(
    await screen.findByRole('radio', {name: /after Business ends on 3 Feb 2027/}),
  ).toBeDisabled();
});

test('the history shows a failed payment with its reference', async () => {
  await renderPlan({payments: [DECLINED_PAYMENT]});

  expect(await screen.findByText('Not paid')).toBeOnTheScreen();
  expect(screen.getByText('Ref. KB12AB34CD56')).toBeOnTheScreen();
});

test('a pending payment replaces the offers', async () => {
  await renderPlan({payments: [createPayment()]}, {'GET /plans/status': createPayment()});

  expect(await screen.findByRole('button', {name: 'View payment'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Pay with mobile money'})).toBeNull();
});

test('the plan opens from the cache after a restart without a connection', async () => {
  const app = await renderPlan();
  await screen.findByText('All used');
  await app.closeApp();

  await renderApp({
    initialUrl: '/plan',
    phone: app.phone,
    responses: {'GET /plans': failWithNetworkError},
  });

  expect(await screen.findByText('All used')).toBeOnTheScreen();
});
