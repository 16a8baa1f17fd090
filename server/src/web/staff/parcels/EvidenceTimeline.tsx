import type {NoShowReason, ParcelEvent, PinPurpose} from '../../../db/schema/parcels.ts';
import {formatDate} from '../../../lib/dates.ts';
import {getDisplayEventType} from '../../../modules/parcels/displayTypes.ts';
import {parcelTexts} from '../../../modules/parcels/parcelTexts.ts';
import type {ParcelEvidence} from '../../../modules/staff/parcelEvidence.ts';
import {TimelineRow} from '../../components/TimelineRow.tsx';
import {Badge} from '../../components/tinted.tsx';
import {outcomeLabels, partyLabels} from '../staffTexts.ts';

const PURPOSE_LABELS: Record<PinPurpose, string> = {
  pickup: 'Pickup',
  collection: 'Collection',
  carrier_change: 'Carrier change',
};

const NO_SHOW_LABELS: Record<NoShowReason, string> = {
  buyer_absent: 'The buyer did not come',
  carrier_absent: 'The carrier did not come',
  parcel_lost: 'The parcel is lost',
};

function formatDetails({at, actorPhoneMasked, data}: ParcelEvent): string {
  const {oldValue, newValue} = data;
  return [
    formatDate(at, 'en'),
    data.purpose && PURPOSE_LABELS[data.purpose],
    data.openedBy && partyLabels[data.openedBy],
    data.reportedBy && partyLabels[data.reportedBy],
    newValue && (oldValue ? `${oldValue} to ${newValue}` : `Set to ${newValue}`),
    data.isHandover && 'Confirmed by PIN',
    actorPhoneMasked,
    data.attemptNumber && `Attempt ${data.attemptNumber}`,
    data.resendNumber && `Resend ${data.resendNumber}`,
    data.waybillNumber && `Waybill ${data.waybillNumber}`,
    data.reason && NO_SHOW_LABELS[data.reason],
    data.outcome && outcomeLabels[data.outcome],
  ]
    .filter(Boolean)
    .join(' · ');
}

export function EvidenceTimeline({evidence}: {evidence: ParcelEvidence}) {
  const {parcel, events, releasedPhotoKeys} = evidence;
  return (
    <ol className="timeline">
      {events.toReversed().map(event => {
        const type = getDisplayEventType(event.type, parcel.condition);
        const title = parcelTexts.en.events[type];
        return (
          <TimelineRow key={event.id} type={type} title={title} at={event.at}>
            <p className="caption">{formatDetails(event)}</p>
            {event.data.note && <blockquote className="user-text">{event.data.note}</blockquote>}
            {event.photoKeys.length > 0 && (
              <div className="thumbnails">
                {event.photoKeys.map((key, index) => (
                  <a key={key} href={`/staff/parcels/${parcel.code}/photos/${key}`}>
                    <img
                      src={`/staff/images/${key}/thumbnail`}
                      alt={`${title}, photo ${index + 1}`}
                    />
                    {releasedPhotoKeys.includes(key) && (
                      <Badge icon="earth" tone="warning">
                        Public
                      </Badge>
                    )}
                  </a>
                ))}
              </div>
            )}
          </TimelineRow>
        );
      })}
    </ol>
  );
}
