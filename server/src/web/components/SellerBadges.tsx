import type {Language} from '../../lib/language.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import {Badge} from './tinted.tsx';

export const badgeAppearances = {
  trusted: {icon: 'ribbon', tone: 'success'},
  verified: {icon: 'id-card', tone: 'accent'},
} as const;

interface Props {
  isTrusted: boolean;
  isVerified: boolean;
  language: Language;
}

export function SellerBadges({isTrusted, isVerified, language}: Props) {
  const text = parcelTexts[language].badges;
  if (!isTrusted && !isVerified) return null;
  return (
    <span className="badges">
      {isTrusted && <Badge {...badgeAppearances.trusted}>{text.trusted}</Badge>}
      {isVerified && <Badge {...badgeAppearances.verified}>{text.verified}</Badge>}
    </span>
  );
}
