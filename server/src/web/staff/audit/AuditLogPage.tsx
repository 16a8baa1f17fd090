import type {AuditAction} from '../../../db/schema/staff.ts';
import {formatDateTime} from '../../../lib/dates.ts';
import type {AuditPage} from '../../../modules/staff/auditLog.ts';
import type {Appearance} from '../../components/appearance.ts';
import {Message} from '../../components/Message.tsx';
import {Badge} from '../../components/tinted.tsx';
import {PageHeading, ParcelLink} from '../parts.tsx';
import {formatSeller} from '../staffTexts.ts';
import {CursorPager, Table} from '../Table.tsx';

const ACTIONS: Record<AuditAction, Appearance & {label: string}> = {
  signed_in: {label: 'Signed in', icon: 'log-in', tone: 'neutral'},
  parcel_viewed: {label: 'Viewed parcel', icon: 'cube', tone: 'neutral'},
  photo_viewed: {label: 'Viewed photo', icon: 'eye', tone: 'accent'},
  photo_released: {label: 'Released photo', icon: 'earth', tone: 'warning'},
  photo_withdrawn: {label: 'Withdrew photo', icon: 'lock-closed', tone: 'neutral'},
  dispute_closed: {label: 'Closed dispute', icon: 'checkmark-done', tone: 'success'},
  id_number_viewed: {label: 'Viewed ID number', icon: 'id-card', tone: 'accent'},
  verification_image_viewed: {label: 'Viewed selfie or licence', icon: 'eye', tone: 'accent'},
  verification_approved: {
    label: 'Approved verification',
    icon: 'checkmark-circle',
    tone: 'success',
  },
  verification_rejected: {label: 'Rejected verification', icon: 'close-circle', tone: 'danger'},
};

const SHORT_KEY_LENGTH = 8;

interface Props {
  page: AuditPage;
  cursor?: string;
  parcelId?: string;
}

export function AuditLogPage({page, cursor, parcelId}: Props) {
  return (
    <>
      <PageHeading
        title="Audit log"
        description={
          parcelId
            ? 'What reviewers viewed and decided for one parcel, newest first.'
            : 'Every sign-in, decision and view of private data, newest first.'
        }>
        {parcelId && (
          <a className="button outline compact" href="/staff/audit">
            Show all entries
          </a>
        )}
      </PageHeading>
      {page.items.length === 0 ? (
        <div className="card">
          <Message
            heading="h2"
            icon="reader"
            tone="accent"
            title="No entries"
            body="An entry appears here when a reviewer views private data or makes a decision."
          />
        </div>
      ) : (
        <Table columns={['Time', 'Reviewer', 'Action', 'Parcel', 'Seller', 'Photo key']}>
          {page.items.map(entry => {
            const {label, ...appearance} = ACTIONS[entry.action];
            return (
              <tr key={entry.id}>
                <td className="digits secondary">{formatDateTime(entry.at, 'en')}</td>
                <td>
                  <b>{entry.username}</b>
                </td>
                <td>
                  <Badge {...appearance}>{label}</Badge>
                </td>
                <td>{entry.parcelCode && <ParcelLink code={entry.parcelCode} />}</td>
                <td>{entry.sellerId && formatSeller(entry.sellerHandle)}</td>
                <td className="hash digits">{entry.mediaKey?.slice(0, SHORT_KEY_LENGTH)}</td>
              </tr>
            );
          })}
        </Table>
      )}
      <CursorPager
        filter={parcelId ? {parcelId} : {}}
        cursor={cursor}
        nextCursor={page.nextCursor}
      />
    </>
  );
}
