import {
  createOffers,
  createPayment,
  createPlanOverview,
  DECLINED_PAYMENT,
  PAID_PAYMENT,
} from '../../test/planFixtures';
import {expect, test} from '../support/fixtures';
import {createRegistrationDraft} from '../support/registration';
import {matchPath, stubResponse} from '../support/stubResponse';

const PRO_OVERVIEW = createPlanOverview({
  plan: 'pro',
  expiresAt: '2027-02-03T07:00:00.000Z',
  daysLeft: 24,
  quota: {limit: 20, used: 6, remaining: 14, resetDate: '2027-02-01'},
  isQuotaLow: false,
  offers: createOffers(
    {kind: 'renewal', expiresAt: '2027-03-05T07:00:00.000Z'},
    {kind: 'upgrade', forfeitedDays: 24},
  ),
  payments: [
    {...PAID_PAYMENT, createdAt: '2027-01-04T07:12:00.000Z'},
    {
      ...DECLINED_PAYMENT,
      id: 'payment-2',
      reference: 'KB90C1E77A02',
      createdAt: '2027-01-04T07:09:00.000Z',
    },
  ],
});

const OVERVIEWS = {
  '01-free': createPlanOverview({
    quota: {limit: 3, used: 1, remaining: 2, resetDate: null},
    isQuotaLow: false,
  }),
  '02-free-limit': createPlanOverview(),
  '03-pro': PRO_OVERVIEW,
  '04-pro-limit-expiring': {
    ...PRO_OVERVIEW,
    expiresAt: '2027-01-12T07:00:00.000Z',
    daysLeft: 2,
    isExpiring: true,
    quota: {limit: 20, used: 20, remaining: 0, resetDate: '2027-02-01'},
    isQuotaLow: true,
    offers: createOffers(
      {kind: 'renewal', remainingParcels: 0},
      {kind: 'upgrade', forfeitedDays: 2},
    ),
    suggestedPlan: 'business',
  },
  '05-business-limit-deferred': {
    ...PRO_OVERVIEW,
    plan: 'business',
    deferredProDays: 30,
    quota: {limit: 150, used: 150, remaining: 0, resetDate: '2027-02-01'},
    isQuotaLow: true,
    offers: createOffers({kind: 'after_expiry'}, {kind: 'renewal', remainingParcels: 0}),
    suggestedPlan: 'business',
  },
  '06-pending': createPlanOverview({payments: [createPayment()]}),
  '07-unanswered': createPlanOverview({payments: [createPayment({retryInSeconds: 0})]}),
};

test('plan states', async ({app, server, capture}) => {
  for (const [name, overview] of Object.entries(OVERVIEWS)) {
    await stubResponse(app, server, '/plans', overview);
    await Promise.all([app.waitForResponse(`${server.url}/plans`), app.goto('/plan')]);
    await expect(app.getByRole('progressbar', {name: 'Parcels used'})).toBeVisible();
    await capture(name);
  }
});

test('history', async ({app, server, capture}) => {
  await stubResponse(app, server, '/plans', PRO_OVERVIEW);
  await app.goto('/plan');
  await capture('08-history', {
    prepare: () => app.getByText('KB90C1E77A02').scrollIntoViewIfNeeded(),
  });
});

test('loading and unreachable', async ({app, server, capture}) => {
  await app.route(matchPath(server, '/plans'), () => {});
  await app.goto('/plan');
  await expect(app.getByRole('heading', {name: 'Plan'})).toBeVisible();
  await capture('09-loading');

  await app.route(matchPath(server, '/plans'), route => route.abort());
  await app.reload();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('10-unreachable');
});

test('with an unfinished registration', async ({app, capture}) => {
  await createRegistrationDraft(app);
  await app.goto('/plan');
  await capture('11-draft', {
    prepare: () =>
      app.getByText(/^(Continue your draft|Endelea na rasimu)$/).scrollIntoViewIfNeeded(),
  });
});
