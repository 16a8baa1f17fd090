import {createEvent} from '../../../../test/fixtures';
import {groupEvents} from './groupEvents';

function getGroupedIds(events) {
  const numberedEvents = events.map((event, index) => createEvent({...event, id: index + 1}));
  return groupEvents(numberedEvents).map(group => group.map(event => event.id));
}

const WRONG_PICKUP_PIN = {type: 'pin_wrong', data: {purpose: 'pickup'}};

test('consecutive wrong PINs form one group, newest first', () => {
  expect(getGroupedIds([{type: 'registered'}, WRONG_PICKUP_PIN, WRONG_PICKUP_PIN])).toEqual([
    [3, 2],
    [1],
  ]);
});

test('a resend separates two groups of wrong PINs', () => {
  expect(getGroupedIds([WRONG_PICKUP_PIN, {type: 'pin_resent'}, WRONG_PICKUP_PIN])).toEqual([
    [3],
    [2],
    [1],
  ]);
});

test('wrong PINs of different handovers are not grouped', () => {
  expect(
    getGroupedIds([WRONG_PICKUP_PIN, {type: 'pin_wrong', data: {purpose: 'collection'}}]),
  ).toEqual([[2], [1]]);
});

test('wrong PINs on either side of midnight in Dar es Salaam are not grouped', () => {
  expect(
    getGroupedIds([
      {...WRONG_PICKUP_PIN, at: '2027-01-10T20:59:00Z'},
      {...WRONG_PICKUP_PIN, at: '2027-01-10T21:01:00Z'},
    ]),
  ).toEqual([[2], [1]]);
});
