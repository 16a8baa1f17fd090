import {createParcel} from '../../../test/fixtures';
import {getCustodyBarProps} from './parcelProgress';

test.each([
  ['a registered parcel', {}, ['confirmed', 'pending', 'pending']],
  ['a self-carry parcel', {mode: 'self'}, ['confirmed', 'pending']],
  [
    'a parcel in transit',
    {status: 'in_transit', custodyState: 'with_carrier'},
    ['confirmed', 'confirmed', 'pending'],
  ],
  [
    'an absent buyer',
    {status: 'failed', custodyState: 'with_carrier', noShowReason: 'buyer_absent'},
    ['confirmed', 'confirmed', 'broken'],
  ],
  ['a cancelled parcel', {status: 'cancelled'}, ['confirmed', 'pending', 'pending']],
  [
    'an absent carrier',
    {status: 'failed', noShowReason: 'carrier_absent'},
    ['confirmed', 'broken', 'pending'],
  ],
])('the custody bar of %s', (_name, overrides, expectedStates) => {
  expect(getCustodyBarProps(createParcel(overrides)).states).toEqual(expectedStates);
});
