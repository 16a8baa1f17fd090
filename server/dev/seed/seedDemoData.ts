import {queuedSms} from '../../src/db/schema/messages.ts';
import {sellers} from '../../src/db/schema/sellers.ts';
import {
  addDays,
  addSeconds,
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  toLocalDate,
} from '../../src/lib/time.ts';
import {pollLatestPayment} from '../../src/modules/plans/reconcilePayments.ts';
import {startPayment} from '../../src/modules/plans/startPayment.ts';
import {submitVerification} from '../../src/modules/verification/submitVerification.ts';
import {createAdjustableClock} from '../adjustableClock.ts';
import {createSeller} from '../createSeller.ts';
import type {DevDependencies} from '../devDependencies.ts';
import {createFakePaymentGateway} from '../fakePaymentGateway.ts';
import {createMemorySmsSender} from '../memorySmsSender.ts';
import {parcelScenarios} from './parcelScenarios.ts';
import {registerSampleParcel, storeSamplePhoto} from './sampleParcels.ts';

export const DEMO_SELLER_PHONE = '+255712345678';

const STEP_INTERVAL_SECONDS = 12 * MINUTE_SECONDS;

async function seedDemoSeller(dependencies: DevDependencies, now: Date): Promise<void> {
  const {clock} = dependencies;
  clock.set(addSeconds(now, -140 * DAY_SECONDS));
  const {id: sellerId} = await createSeller(dependencies, {
    phone: DEMO_SELLER_PHONE,
    handle: 'neema-fashion',
  });

  clock.set(addSeconds(now, -24 * DAY_SECONDS));
  await startPayment(dependencies, sellerId, {plan: 'business', payerPhone: DEMO_SELLER_PHONE});
  clock.advance(MINUTE_SECONDS);
  await pollLatestPayment(dependencies, sellerId);

  for (const [index, {ageHours, etaInDays, overrides, steps}] of parcelScenarios.entries()) {
    clock.set(addSeconds(now, -ageHours * HOUR_SECONDS));
    const etaDate = etaInDays ? addDays(toLocalDate(clock.now()), etaInDays) : undefined;
    const parcel = await registerSampleParcel(dependencies, sellerId, index, {
      etaDate,
      ...overrides,
    });
    // Only the newest parcels' SMS reach the inbox page.
    if (ageHours >= 5) await dependencies.database.delete(queuedSms);
    for (const runStep of steps) {
      clock.advance(STEP_INTERVAL_SECONDS);
      await runStep(dependencies, {sellerId, parcelId: parcel.id}, parcel);
    }
  }
}

/** Gives the staff console a verification to review. */
async function seedApplicant(dependencies: DevDependencies): Promise<void> {
  const {id} = await createSeller(dependencies, {
    handle: 'mlimani-gadgets',
    displayName: 'Mlimani Gadgets',
  });
  await submitVerification(dependencies, id, {
    hasConsented: true,
    idNumber: '19900101-00000-00000-00',
    selfieKey: await storeSamplePhoto(dependencies, id, 'selfie'),
    licenceKey: await storeSamplePhoto(dependencies, id, 'licence'),
  });
}

/** Replays the last weeks on a clock and gateways of its own. Does nothing if a seller exists. */
export async function seedDemoData(serverDependencies: DevDependencies): Promise<void> {
  if (await serverDependencies.database.$count(sellers)) return;

  const clock = createAdjustableClock();
  const dependencies = {
    ...serverDependencies,
    logger: serverDependencies.logger.child({}, {level: 'error'}),
    clock,
    smsSender: createMemorySmsSender(),
    paymentGateway: createFakePaymentGateway(clock),
    generateOtp: () => '482913',
  };
  await seedDemoSeller(dependencies, serverDependencies.clock.now());
  await seedApplicant(dependencies);
}
