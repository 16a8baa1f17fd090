import type {Media} from '../../../db/schema/media.ts';
import {formatDateTime} from '../../../lib/dates.ts';
import {getDisplayEventType} from '../../../modules/parcels/displayTypes.ts';
import {parcelTexts} from '../../../modules/parcels/parcelTexts.ts';
import type {ParcelEvidence} from '../../../modules/staff/parcelEvidence.ts';
import {Icon} from '../../components/Icon.tsx';
import {Notice} from '../../components/tinted.tsx';
import {Facts, PageHeading, Section} from '../parts.tsx';
import {PostForm} from '../PostForm.tsx';

interface Props {
  evidence: ParcelEvidence;
  photo: Media;
}

function Visibility({evidence: {parcel, openDispute, releasedPhotoKeys}, photo}: Props) {
  if (!openDispute) {
    return (
      <Notice icon="lock-closed" tone="neutral">
        This photo is private. It can be released only while a dispute is open.
      </Notice>
    );
  }
  const path = `/staff/disputes/${openDispute.id}/photos/${photo.key}`;
  if (releasedPhotoKeys.includes(photo.key)) {
    return (
      <PostForm action={`${path}/withdraw`} className="stack">
        <Notice icon="earth" tone="warning">
          <b>This photo is public.</b>
          <p>It stays on the parcel’s page until you withdraw it or the dispute is closed.</p>
        </Notice>
        <button className="button">
          <Icon name="lock-closed" />
          Withdraw photo
        </button>
      </PostForm>
    );
  }
  return (
    <PostForm action={`${path}/release`} className="stack">
      <Notice icon="warning" tone="warning">
        <b>Releasing makes this photo public.</b>
        <p>
          Anyone with the code <span className="code">{parcel.code}</span> can see it and keep a
          copy, even after you withdraw it. Check it for faces, phone numbers and addresses first.
        </p>
      </Notice>
      <button className="button destructive">
        <Icon name="earth" />
        Release to the public
      </button>
    </PostForm>
  );
}

export function PhotoPage({evidence, photo}: Props) {
  const {parcel, events} = evidence;
  const event = events.find(({photoKeys}) => photoKeys.includes(photo.key));
  const title = `Photo of ${parcel.code}`;
  return (
    <>
      <PageHeading
        title={title}
        description="Your view of this photo is in the audit log."
        back={{label: `Back to ${parcel.code}`, href: `/staff/parcels/${parcel.code}`}}
      />
      <div className="split">
        <div className="card">
          <img className="photo" src={`/staff/images/${photo.key}/photo`} alt={title} />
        </div>
        <div className="stack">
          <Section title="Visibility">
            <Visibility evidence={evidence} photo={photo} />
          </Section>
          <Section title="Record">
            <Facts
              facts={{
                Event:
                  event && parcelTexts.en.events[getDisplayEventType(event.type, parcel.condition)],
                Uploaded: formatDateTime(photo.createdAt, 'en'),
                Source: photo.source === 'camera' ? 'Camera' : 'Gallery',
                Key: <span className="hash">{photo.key}</span>,
                'SHA-256': <span className="hash">{photo.sha256}</span>,
              }}
            />
          </Section>
        </div>
      </div>
    </>
  );
}
