import {test} from 'vitest';
import {expectGsm7} from '../../../test/support/sms.ts';
import {signInSms} from './authSms.ts';

test.each(['en', 'sw'])('the sign-in code in %s fits one segment', language => {
  expectGsm7(signInSms[language]('481726'), 1);
});
