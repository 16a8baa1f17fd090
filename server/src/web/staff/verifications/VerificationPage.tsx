import type {Seller} from '../../../db/schema/sellers.ts';
import type {Verification} from '../../../db/schema/verifications.ts';
import {formatDate, formatDateTime} from '../../../lib/dates.ts';
import {formatPhone} from '../../../lib/phone.ts';
import {MAX_REJECTION_REASON_LENGTH} from '../../../modules/verification/reviewVerification.ts';
import {Field} from '../../components/Field.tsx';
import {Icon} from '../../components/Icon.tsx';
import {Notice} from '../../components/tinted.tsx';
import {Facts, PageHeading, Section} from '../parts.tsx';
import {PostForm} from '../PostForm.tsx';
import {formatSeller} from '../staffTexts.ts';

export interface RejectionForm {
  reason?: string;
  error?: string;
}

interface Props {
  verification: Verification;
  seller: Seller;
  idNumber: string;
  form: RejectionForm;
}

function DocumentImage({title, mediaKey}: {title: string; mediaKey: string | null}) {
  const url = `/staff/images/${mediaKey}/photo`;
  return (
    <Section title={title}>
      <a href={url} target="_blank" title="Open at full size">
        <img className="photo" src={url} alt={title} />
      </a>
    </Section>
  );
}

export function VerificationPage({verification, seller, idNumber, form}: Props) {
  const path = `/staff/verifications/${verification.id}`;
  return (
    <>
      <PageHeading
        title={seller.displayName ?? formatSeller(seller.handle)}
        description={`Submitted ${formatDateTime(verification.submittedAt, 'en')}`}
        back={{label: 'Back to verifications', href: '/staff/verifications'}}
      />
      <div className="documents">
        <DocumentImage title="Selfie" mediaKey={verification.selfieKey} />
        <DocumentImage title="Business licence" mediaKey={verification.licenceKey} />
        <Section title="Seller">
          <Facts
            facts={{
              'NIDA number': <span className="digits">{idNumber}</span>,
              Handle: formatSeller(seller.handle),
              Phone: seller.phone && formatPhone(seller.phone),
              City: seller.city,
              'Member since': formatDate(seller.createdAt, 'en'),
            }}
          />
          <Notice icon="eye" tone="neutral">
            Your view of this number and these images is in the audit log.
          </Notice>
        </Section>
        <Section title="Decision">
          <PostForm action={`${path}/approve`} className="stack">
            <p className="secondary">
              Approve when the face is clear, and the licence is legible, current and for this
              business. The badge then shows on the seller’s public pages.
            </p>
            <button className="button">
              <Icon name="checkmark-circle" />
              Approve
            </button>
          </PostForm>
          <PostForm action={`${path}/reject`} className="stack">
            <Field
              control="textarea"
              name="reason"
              label="Reason for rejecting"
              hint="The seller reads this in the app. Say what to send instead."
              error={form.error}
              defaultValue={form.reason}
              maxLength={MAX_REJECTION_REASON_LENGTH}
              autoFocus={Boolean(form.error)}
            />
            <button className="button outline">
              <Icon name="close-circle" />
              Reject
            </button>
          </PostForm>
        </Section>
      </div>
    </>
  );
}
