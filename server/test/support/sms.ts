import {SegmentedMessage} from 'sms-segments-calculator';
import {expect} from 'vitest';

export const LONGEST_HANDLE = 'kariakoo-wholesale-electronics';

/** Asserts that `text` is GSM-7 and takes at most `maxSegmentCount` segments. */
export function expectGsm7(text, maxSegmentCount) {
  const message = new SegmentedMessage(text);
  expect(message.getNonGsmCharacters(), text).toEqual([]);
  expect(message.segmentsCount, text).toBeLessThanOrEqual(maxSegmentCount);
}
