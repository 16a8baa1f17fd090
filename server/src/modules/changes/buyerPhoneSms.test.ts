import {describe, test} from 'vitest';
import {expectGsm7, LONGEST_HANDLE} from '../../../test/support/sms.ts';
import {buyerPhoneSms} from './buyerPhoneSms.ts';

const values = {
  handle: LONGEST_HANDLE,
  code: 'MWZ-7K4Q',
  url: 'https://parcels.a-long-operator-domain.co.tz/p/MWZ-7K4Q',
  replyNumber: '+255700000000',
};

describe.each(['en', 'sw'])('in %s', language => {
  test.each(Object.keys(buyerPhoneSms))('%s fits two segments', template => {
    expectGsm7(buyerPhoneSms[template][language](values), 2);
  });
});
