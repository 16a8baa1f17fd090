import type {Language} from '../../lib/language.ts';
import {getDisplayStatus} from '../../modules/parcels/displayTypes.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import {statusAppearances} from '../components/appearance.ts';
import {CustodyChain} from '../components/CustodyChain.tsx';
import {Icon} from '../components/Icon.tsx';
import {SellerBadges} from '../components/SellerBadges.tsx';
import {Avatar, Notice} from '../components/tinted.tsx';
import {publicTexts} from '../texts/publicTexts.ts';
import {PublicLayout} from './PublicLayout.tsx';
import type {PublicParcel} from './publicParcel.ts';
import {parcelStylesheet} from './publicStylesheet.ts';
import {PublicTimeline} from './PublicTimeline.tsx';

interface Props {
  parcel: PublicParcel;
  language: Language;
}

function getSummaryKey({status, custodyState, custodyChain}: PublicParcel) {
  if (status === 'registered') return 'notHandedOver';
  if (status === 'in_transit') return 'pickedUp';
  if (custodyState === 'with_seller') return 'lastWithSeller';
  if (custodyState === 'with_carrier') return 'lastWithCarrier';
  const handoverCount = custodyChain.length - 1;
  if (handoverCount === 1) return 'oneHandover';
  return handoverCount === 2 ? 'twoHandovers' : 'allHandovers';
}

function StatusCard({parcel, language}: Props) {
  const text = publicTexts[language].parcel;
  const status = getDisplayStatus(parcel);
  return (
    <section className="card status">
      <div className="spread">
        <span className="code">{parcel.code}</span>
        {parcel.destinationCity && (
          <span className="caption">{text.formatDestination(parcel.destinationCity)}</span>
        )}
      </div>
      <h1 className={statusAppearances[status].tone}>{parcelTexts[language].statuses[status]}</h1>
      <p className="secondary">{text[getSummaryKey(parcel)]}</p>
      <CustodyChain
        nodes={parcel.custodyChain}
        language={language}
        isDamaged={parcel.condition === 'damaged'}
      />
    </section>
  );
}

function SellerCard({parcel: {seller}, language}: Props) {
  if (!seller)
    return <p className="card secondary">{publicTexts[language].parcel.deletedSeller}</p>;
  return (
    <a className="card row seller" href={`/s/${seller.handle}?lang=${language}`}>
      <Avatar name={seller.handle} />
      <span className="grow">
        {`@${seller.handle}`}
        <SellerBadges {...seller} language={language} />
      </span>
      <Icon name="chevron-forward" />
    </a>
  );
}

function ReleasedPhotos({parcel, language}: Props) {
  const text = publicTexts[language].parcel;
  return (
    <section className="card stack">
      <div>
        <h2>{text.releasedPhotos}</h2>
        <p className="caption">{text.releasedPhotosBody}</p>
      </div>
      <div className="photos">
        {parcel.releasedPhotoKeys.map((key, index) => {
          const url = `/p/${parcel.code}/photos/${key}`;
          return (
            <a key={key} href={url}>
              <img src={url} alt={text.formatPhotoLabel(index + 1)} loading="lazy" />
            </a>
          );
        })}
      </div>
    </section>
  );
}

function ProblemCard({parcel, language, replyNumber}: Props & {replyNumber: string}) {
  const text = publicTexts[language].parcel;
  const command = `${text.problemKeyword} ${parcel.code}`;
  return (
    <section className="card stack">
      <div>
        <h2>{text.problemTitle}</h2>
        <p className="caption">
          {text.problemInstruction} <b className="code">{command}</b>{' '}
          {text.formatProblemRecipient(replyNumber)}
        </p>
      </div>
      <a
        className="button outline compact"
        href={`sms:${replyNumber}?body=${encodeURIComponent(`${command} `)}`}>
        <Icon name="chatbubble-ellipses" />
        {text.writeSms}
      </a>
    </section>
  );
}

export function ParcelPage({parcel, language, replyNumber}: Props & {replyNumber: string}) {
  const text = publicTexts[language].parcel;
  const statusLabel = parcelTexts[language].statuses[getDisplayStatus(parcel)];
  return (
    <PublicLayout
      language={language}
      title={`${parcel.code}: ${statusLabel}`}
      stylesheet={parcelStylesheet}>
      <div className="columns">
        <div className="stack">
          <StatusCard parcel={parcel} language={language} />
          {parcel.hasOpenDispute && (
            <Notice icon="flag" tone="danger">
              {text.disputeOpen}
            </Notice>
          )}
          {parcel.releasedPhotoKeys.length > 0 && (
            <ReleasedPhotos parcel={parcel} language={language} />
          )}
        </div>
        <PublicTimeline parcel={parcel} language={language} />
        <div className="stack">
          <SellerCard parcel={parcel} language={language} />
          {parcel.seller && (
            <ProblemCard parcel={parcel} language={language} replyNumber={replyNumber} />
          )}
        </div>
      </div>
    </PublicLayout>
  );
}
