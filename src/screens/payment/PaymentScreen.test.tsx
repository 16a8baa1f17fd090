import {screen} from '@testing-library/react-native';
import {doubleTapButton, enterText, pressButton} from '../../../test/interactions';
import {
  createPayment,
  createPlanOverview,
  DECLINED_PAYMENT,
  PAID_PAYMENT,
} from '../../../test/planFixtures';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const PAY_LABEL = 'Pay TSh 10,000';

/** A request to pay makes `nextPayment` the latest payment, also when its response is lost. */
function renderPayment({
  initialUrl = '/plan/payment?plan=pro',
  latestPayment = undefined,
  nextPayment = createPayment(),
  isResponseLost = false,
} = {}) {
  let payment = latestPayment;
  return renderApp({
    initialUrl,
    responses: {
      'GET /plans': () => createPlanOverview({payments: payment ? [payment] : []}),
      'GET /plans/status': () => payment,
      'GET /contacts': {items: [{phone: '+255754111218', label: 'Asha'}]},
      'POST /plans/pay': () => {
        payment = nextPayment;
        return isResponseLost ? failWithNetworkError() : payment;
      },
    },
  });
}

test("a double tap on Pay sends one request, for the seller's own phone", async () => {
  const {getRequests} = await renderPayment();

  await doubleTapButton(PAY_LABEL);

  expect(await screen.findByText('Check the phone')).toBeOnTheScreen();
  expect(getRequests('POST /plans/pay')).toMatchObject([
    {body: {plan: 'pro', payerPhone: '0712 345 678'}},
  ]);
});

test('the payer field suggests recent contacts', async () => {
  await renderPayment();

  await enterText('Mobile money number', '07');

  expect(await screen.findByRole('button', {name: '0754 111 218, Asha'})).toBeOnTheScreen();
});

test('a foreign number is refused beside the field', async () => {
  const {getRequests} = await renderPayment();
  await enterText('Mobile money number', '+254712345678');

  await pressButton(PAY_LABEL);

  expect(await screen.findByText('Use a Tanzanian number (+255).')).toBeOnTheScreen();
  expect(getRequests('POST /plans/pay')).toEqual([]);
});

test('a payment whose response was lost is shown as pending', async () => {
  await renderPayment({isResponseLost: true});

  await pressButton(PAY_LABEL);

  expect(await screen.findByText('Check the phone')).toBeOnTheScreen();
});

test('an earlier paid payment does not hide the form of a renewal', async () => {
  await renderPayment({latestPayment: PAID_PAYMENT});

  expect(await screen.findByRole('button', {name: PAY_LABEL})).toBeOnTheScreen();
});

test('a failed payment names its cause and leads back to the form', async () => {
  await renderPayment({initialUrl: '/plan/payment', latestPayment: DECLINED_PAYMENT});
  await screen.findByText(/the balance was too low/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: PAY_LABEL})).toBeOnTheScreen();
});

test.each(['/plan/payment', '/plan'])('%s names the contact after a wrong amount', async url => {
  const latestPayment = {...DECLINED_PAYMENT, failureReason: 'wrong_amount'};

  await renderPayment({initialUrl: url, latestPayment});

  expect(await screen.findByText(/reference to support@kabidhi.example/)).toBeOnTheScreen();
});

test('retrying an unanswered payment that has succeeded shows it as paid', async () => {
  await renderPayment({
    initialUrl: '/plan/payment',
    latestPayment: createPayment({retryInSeconds: 0}),
    nextPayment: PAID_PAYMENT,
  });
  await pressButton('I did not pay, try again');

  await pressButton(PAY_LABEL);

  expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
});
