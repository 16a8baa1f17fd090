import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {getSellerUrl} from '../../lib/publicUrls.ts';
import {cleanRequiredText} from '../../lib/text.ts';
import {resolveCity} from '../cities/cities.ts';
import {countUnread} from '../inbox/inbox.ts';
import {getActiveTerm, getQuota} from '../plans/planRules.ts';
import {reserveHandle} from './handles.ts';
import {countDeliveriesToTrusted} from './reputation.ts';
import {getSeller, lockSeller, updateSeller} from './sellerQueries.ts';
import type {SellerChanges, SellerResponse} from './sellerSchemas.ts';

export async function getProfile(
  {config, database, clock}: Dependencies,
  sellerId: string,
): Promise<SellerResponse> {
  const now = clock.now();
  const [seller, unreadNotificationCount] = await Promise.all([
    getSeller(database, sellerId),
    countUnread(database, sellerId),
  ]);
  const {plan, planExpiresAt} = getActiveTerm(seller, now);
  return {
    ...seller,
    publicUrl: seller.handle && getSellerUrl(config, seller.handle),
    plan,
    planExpiresAt: planExpiresAt?.toISOString() ?? null,
    quota: getQuota(seller, now),
    deliveriesToTrusted: countDeliveriesToTrusted(seller),
    unreadNotificationCount,
    createdAt: seller.createdAt.toISOString(),
  };
}

export async function updateProfile(
  {config, database}: Dependencies,
  sellerId: string,
  changes: SellerChanges,
): Promise<void> {
  const {displayName, handle, city, smsLanguage} = changes;
  await database.transaction(async transaction => {
    const seller = await lockSeller(transaction, sellerId);
    const profile = {
      displayName:
        displayName === undefined
          ? seller.displayName
          : cleanRequiredText(displayName, 'displayName'),
      city: city === undefined ? seller.city : resolveCity(city, 'city').name,
      handle:
        handle === undefined
          ? seller.handle
          : await reserveHandle(transaction, config, seller, handle),
      smsLanguage: smsLanguage ?? seller.smsLanguage,
    };
    if (profile.handle && !(profile.displayName && profile.city)) {
      throw new ApiError('text_required', {field: profile.displayName ? 'city' : 'displayName'});
    }
    await updateSeller(transaction, sellerId, profile);
  });
}
