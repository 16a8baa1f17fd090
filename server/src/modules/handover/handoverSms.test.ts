import {describe, expect, test} from 'vitest';
import {expectGsm7, LONGEST_HANDLE} from '../../../test/support/sms.ts';
import {collectionSms, pickupSms, pinSms} from './handoverSms.ts';

const parcel = {handle: LONGEST_HANDLE, code: 'MWZ-7K4Q'};

test('the handle in these tests has the maximum length', () => {
  expect(LONGEST_HANDLE).toHaveLength(30);
});

describe.each(['en', 'sw'])('in %s', language => {
  test.each(['pickup', 'carrier_change', 'collection'])('the %s PIN fits one segment', purpose => {
    expectGsm7(pinSms[purpose][language]({...parcel, pin: '481726'}), 1);
  });

  test('the pickup message fits two segments', () => {
    const url = 'https://parcels.a-long-operator-domain.co.tz/p/MWZ-7K4Q';
    expectGsm7(pickupSms[language]({...parcel, url}), 2);
  });

  test.each(['intact', 'damaged'])('the %s collection message fits two segments', condition => {
    expectGsm7(collectionSms[language]({...parcel, condition, replyNumber: '+255700000000'}), 2);
  });
});
