import {describe, test} from 'vitest';
import {expectGsm7, LONGEST_HANDLE} from '../../../test/support/sms.ts';
import {parcelStatusEnum} from '../../db/schema/parcels.ts';
import {cancellationSms} from './cancellationSms.ts';

const values = {
  handle: LONGEST_HANDLE,
  code: 'MWZ-7K4Q',
  replyCode: '4821',
  replyNumber: '+255700000000',
};

describe.each(['en', 'sw'])('in %s', language => {
  test.each(Object.keys(cancellationSms))('%s fits two segments in every status', template => {
    for (const status of parcelStatusEnum.enumValues) {
      expectGsm7(cancellationSms[template][language]({...values, status}), 2);
    }
  });
});
