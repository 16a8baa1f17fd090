import {describe, test} from 'vitest';
import {expectGsm7} from '../../../test/support/sms.ts';
import {disputeOutcomeEnum} from '../../db/schema/parcels.ts';
import {disputeSms} from './disputeSms.ts';

const values = {
  code: 'MWZ-7K4Q',
  url: 'https://parcels.kabidhi.example/p/MWZ-7K4Q',
  replyNumber: '+255700000000',
};

describe.each(['en', 'sw'])('in %s', language => {
  test.each(['received', 'repeated', 'unknownCode'])('%s fits two segments', template => {
    expectGsm7(disputeSms[language][template](values), 2);
  });

  test.each(disputeOutcomeEnum.enumValues)('the outcome %s fits one segment', outcome => {
    expectGsm7(disputeSms[language].closed({...values, outcome}), 1);
  });
});
