import type {Plan} from '../src/db/schema/sellers.ts';
import type {Dependencies} from '../src/dependencies.ts';
import type {Language} from '../src/lib/language.ts';
import {addSeconds, DAY_SECONDS} from '../src/lib/time.ts';
import {findOrCreateSeller} from '../src/modules/sellers/findOrCreateSeller.ts';
import {updateProfile} from '../src/modules/sellers/profile.ts';
import {updateSeller} from '../src/modules/sellers/sellerQueries.ts';
import {createUniqueDigits} from './uniqueDigits.ts';

export interface SellerOptions {
  plan?: Plan;
  phone?: string;
  handle?: string;
  displayName?: string;
  smsLanguage?: Language;
}

/** Creates a seller with a complete profile and, on a paid plan, 30 days left. */
export async function createSeller(dependencies: Dependencies, options: SellerOptions = {}) {
  const digits = createUniqueDigits();
  const {
    plan = 'free',
    phone = `+25562${digits}`,
    handle = `neema-${digits}`,
    displayName = 'Neema Fashion',
    smsLanguage = 'en',
  } = options;
  const {id} = await findOrCreateSeller(dependencies, phone);
  await updateProfile(dependencies, id, {displayName, handle, city: 'Dar es Salaam', smsLanguage});
  const planExpiresAt =
    plan === 'free' ? null : addSeconds(dependencies.clock.now(), 30 * DAY_SECONDS);
  await updateSeller(dependencies.database, id, {plan, planExpiresAt});
  return {id, phone, handle};
}
