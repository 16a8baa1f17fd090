import type {Config} from '../../config.ts';
import {formatMonthAndYear} from '../../lib/dates.ts';
import type {Language} from '../../lib/language.ts';
import {getSellerUrl} from '../../lib/publicUrls.ts';
import {getLocalMidnight} from '../../lib/time.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import type {PublicProfile} from '../../modules/sellers/publicProfile.ts';
import {
  TRUSTED_MAX_DAMAGED_PERCENT,
  TRUSTED_MIN_DELIVERIES,
} from '../../modules/sellers/reputation.ts';
import {badgeAppearances, SellerBadges} from '../components/SellerBadges.tsx';
import {Avatar, Badge, IconBox} from '../components/tinted.tsx';
import {publicTexts} from '../texts/publicTexts.ts';
import {PublicLayout} from './PublicLayout.tsx';
import {SOCIAL_IMAGE} from './socialImage.tsx';

interface Props {
  profile: PublicProfile;
  language: Language;
}

const BADGES = ['trusted', 'verified'] as const;

function listCounts({profile, language}: Props) {
  const text = publicTexts[language].seller;
  const {confirmedDeliveries, distinctBuyers} = profile;
  return [
    {value: confirmedDeliveries, label: text.formatDeliveries(confirmedDeliveries)},
    {value: distinctBuyers, label: text.formatBuyers(distinctBuyers)},
  ].map(({value, label}) => ({value: value.toLocaleString('en'), label}));
}

function OpenGraphTags({profile, language, config}: Props & {config: Config}) {
  const description = [
    profile.city,
    ...BADGES.filter(badge => profile[badge]).map(badge => parcelTexts[language].badges[badge]),
    ...listCounts({profile, language}).map(({value, label}) => `${label}: ${value}`),
  ].join(' · ');
  const url = getSellerUrl(config, profile.handle);
  return (
    <>
      <meta name="description" content={description} />
      <link rel="canonical" href={url} />
      <meta property="og:type" content="profile" />
      <meta property="og:site_name" content="Kabidhi" />
      <meta property="og:title" content={`@${profile.handle}`} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      <meta property="og:image" content={`${config.PUBLIC_URL}${SOCIAL_IMAGE.path}`} />
      <meta property="og:image:width" content={String(SOCIAL_IMAGE.width)} />
      <meta property="og:image:height" content={String(SOCIAL_IMAGE.height)} />
      <meta property="og:image:alt" content={publicTexts[language].seller.imageDescription} />
    </>
  );
}

function BadgeMeanings({profile, language}: Props) {
  const text = publicTexts[language].seller;
  const meanings = {
    trusted: text.formatTrustedMeaning(TRUSTED_MIN_DELIVERIES, TRUSTED_MAX_DAMAGED_PERCENT),
    verified: text.verifiedMeaning,
  };
  return (
    <section className="card stack meanings">
      <h2 className="label">{text.badgesTitle}</h2>
      {BADGES.map(badge => {
        const {icon, tone} = badgeAppearances[badge];
        return (
          <div key={badge} className="row start">
            <IconBox icon={icon} tone={profile[badge] ? tone : 'neutral'} />
            <div>
              <h3>{parcelTexts[language].badges[badge]}</h3>
              <p className="secondary">{meanings[badge]}</p>
              {profile[badge] ? (
                <Badge icon="checkmark-circle" tone="success">
                  {text.hasBadge}
                </Badge>
              ) : (
                <Badge icon="remove-circle" tone="neutral">
                  {text.lacksBadge}
                </Badge>
              )}
            </div>
          </div>
        );
      })}
    </section>
  );
}

export function SellerPage(props: Props & {config: Config}) {
  const {profile, language} = props;
  const text = publicTexts[language].seller;
  const memberSince = formatMonthAndYear(getLocalMidnight(profile.memberSince), language);
  return (
    <PublicLayout
      language={language}
      title={`@${profile.handle}`}
      isIndexed
      head={<OpenGraphTags {...props} />}>
      <div className="columns">
        <div className="stack">
          <section className="card stack profile">
            <Avatar name={profile.handle} />
            <h1>{`@${profile.handle}`}</h1>
            <p>{profile.city}</p>
            <p className="caption">{text.formatMemberSince(memberSince)}</p>
            <SellerBadges
              isTrusted={profile.trusted}
              isVerified={profile.verified}
              language={language}
            />
          </section>
          <section className="card stack">
            <div className="counts">
              {listCounts(props).map(({value, label}) => (
                <p key={label}>
                  <b>{value}</b> {label}
                </p>
              ))}
            </div>
            <p className="caption">{text.countsExplanation}</p>
          </section>
        </div>
        <BadgeMeanings profile={profile} language={language} />
      </div>
    </PublicLayout>
  );
}
