import {createParcel} from '../../../test/fixtures';
import {describeParcelState} from './parcelState';

test.each([
  [{}, 'Ready for the carrier', 'Going to Mwanza'],
  [{mode: 'self'}, 'You are taking it to Mwanza', "Ask for the buyer's PIN when you meet"],
  [
    {status: 'in_transit', etaDate: '2027-01-11', office: 'Nyegezi'},
    'On its way to Mwanza',
    'Expected tomorrow at Nyegezi',
  ],
  [{status: 'in_transit', etaDate: '2027-01-04'}, 'On its way to Mwanza', 'Was expected Mon 4 Jan'],
  [
    {status: 'delivered', condition: 'damaged'},
    'Delivered, damaged',
    'The buyer confirmed it by SMS PIN',
  ],
  [{status: 'cancelled'}, 'Cancelled by agreement', 'It was last confirmed with you'],
  [
    {status: 'failed', noShowReason: 'buyer_absent', custodyState: 'with_carrier'},
    "The buyer didn't come",
    'It was last confirmed with the carrier',
  ],
])('describes %j', (overrides, headline, subline) => {
  expect(describeParcelState(createParcel(overrides))).toEqual({headline, subline});
});
