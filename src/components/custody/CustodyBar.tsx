import {View} from 'react-native';
import {TONES, type Tone} from '../../theme';
import type {CustodyLinkState} from './types';

type CustodyBarProps = {
  /** One state per party, the seller first. */
  states: CustodyLinkState[];
  /** Colours the confirmed segments. */
  tone?: Tone;
};

/** The compact custody chain. It is decorative: the card states the same in words. */
export function CustodyBar({states, tone = 'accent'}: CustodyBarProps) {
  const segmentClasses = {
    confirmed: TONES[tone].fillClass,
    pending: 'bg-border',
    broken: TONES.danger.fillClass,
  };
  return (
    <View aria-hidden className="h-[5px] flex-row gap-1">
      {states.map((state, index) => (
        <View key={index} className={`flex-1 rounded-full ${segmentClasses[state]}`} />
      ))}
    </View>
  );
}
