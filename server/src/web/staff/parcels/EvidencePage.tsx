import {formatAmount} from '../../../lib/amount.ts';
import {formatDate, formatDateTime} from '../../../lib/dates.ts';
import {formatPhone} from '../../../lib/phone.ts';
import {getLocalMidnight} from '../../../lib/time.ts';
import {buildCustodyChain} from '../../../modules/parcels/custody.ts';
import type {ParcelEvidence} from '../../../modules/staff/parcelEvidence.ts';
import {CustodyChain} from '../../components/CustodyChain.tsx';
import {Icon} from '../../components/Icon.tsx';
import {SellerBadges} from '../../components/SellerBadges.tsx';
import {Notice} from '../../components/tinted.tsx';
import {CloseDisputeForm, type DecisionForm} from '../disputes/CloseDisputeForm.tsx';
import {Facts, PageHeading, Section, StatusBadge} from '../parts.tsx';
import {formatSeller, partyLabels} from '../staffTexts.ts';
import {EvidenceTimeline} from './EvidenceTimeline.tsx';

interface Props {
  evidence: ParcelEvidence;
}

function formatOptionalPhone(phone: string | null) {
  return phone && formatPhone(phone);
}

function ParcelFacts({evidence: {parcel}}: Props) {
  return (
    <Section title="Parcel">
      <Facts
        facts={{
          Contents: parcel.description,
          'Declared value': formatAmount(parcel.declaredValueTzs),
          Buyer: parcel.buyerName,
          "Buyer's phone": formatOptionalPhone(parcel.buyerPhone),
          "Earlier buyer's phone": formatOptionalPhone(parcel.previousBuyerPhone),
          Carrier: parcel.mode === 'self' ? 'The seller' : formatOptionalPhone(parcel.carrierPhone),
          'Next carrier': formatOptionalPhone(parcel.pendingCarrierPhone),
          Office: parcel.office,
          Waybill: parcel.waybillNumber,
          Expected: parcel.etaDate && formatDate(getLocalMidnight(parcel.etaDate), 'en'),
        }}
      />
    </Section>
  );
}

function SellerFacts({evidence: {seller}}: Props) {
  if (!seller.handle) {
    return (
      <Notice icon="person-remove" tone="neutral">
        The seller deleted their account, which erased this parcel’s phone numbers and notes.
      </Notice>
    );
  }
  const isVerified = seller.verification === 'verified';
  return (
    <Section title="Seller">
      <Facts
        facts={{
          Name: seller.displayName,
          Handle: (
            <a href={`/staff/parcels?search=@${seller.handle}`}>{formatSeller(seller.handle)}</a>
          ),
          Phone: formatOptionalPhone(seller.phone),
          Deliveries: `${seller.confirmedDeliveries} confirmed, ${seller.damagedDeliveries} damaged`,
          Badges: (seller.trusted || isVerified) && (
            <SellerBadges isTrusted={seller.trusted} isVerified={isVerified} language="en" />
          ),
        }}
      />
    </Section>
  );
}

function DisputeNotice({evidence: {openDispute, reporters, releasedPhotoKeys, photos}}: Props) {
  if (!openDispute) return null;
  const opener = partyLabels[openDispute.openedBy].toLowerCase();
  const reporterLabels = reporters.map(
    ({party, phone}) => `${partyLabels[party].toLowerCase()} ${formatPhone(phone)}`,
  );
  return (
    <Notice icon="flag" tone="danger">
      <b>{`Dispute opened by the ${opener} on ${formatDateTime(openDispute.openedAt, 'en')}`}</b>
      <p>{`Reports from: ${reporterLabels.join(', ')}.`}</p>
      <p>{`Public photos: ${releasedPhotoKeys.length} of ${photos.length}. Open a photo to release or withdraw it.`}</p>
    </Notice>
  );
}

export function EvidencePage({evidence, form}: Props & {form: DecisionForm}) {
  const {parcel, events, openDispute} = evidence;
  return (
    <>
      <PageHeading
        title={parcel.code}
        description={`Registered ${formatDate(parcel.createdAt, 'en')} · To ${parcel.destinationCity}`}
        back={
          openDispute
            ? {label: 'Back to disputes', href: '/staff/disputes'}
            : {label: 'Back to parcels', href: '/staff/parcels'}
        }>
        <a className="button outline compact" href={`/staff/audit?parcelId=${parcel.id}`}>
          <Icon name="reader-outline" />
          Who viewed this
        </a>
        <a className="button outline compact" href={`/p/${parcel.code}`} target="_blank">
          <Icon name="open-outline" />
          Public page
        </a>
        {openDispute && (
          <a className="button compact" href="#decision">
            Decide
          </a>
        )}
      </PageHeading>
      <DisputeNotice evidence={evidence} />
      <div className="split">
        <div className="stack">
          <section className="card stack">
            <div className="row">
              <h2 className="label grow">Custody</h2>
              <StatusBadge parcel={parcel} />
            </div>
            <CustodyChain
              nodes={buildCustodyChain(parcel, events)}
              language="en"
              isDamaged={parcel.condition === 'damaged'}
            />
          </section>
          <Section title="History">
            <EvidenceTimeline evidence={evidence} />
          </Section>
          {openDispute && <CloseDisputeForm disputeId={openDispute.id} form={form} />}
        </div>
        <div className="stack">
          <ParcelFacts evidence={evidence} />
          <SellerFacts evidence={evidence} />
        </div>
      </div>
    </>
  );
}
