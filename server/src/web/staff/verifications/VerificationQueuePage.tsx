import type {QueuePage} from '../../../modules/staff/paging.ts';
import type {listPendingVerifications} from '../../../modules/verification/verificationQueries.ts';
import {Message} from '../../components/Message.tsx';
import {Avatar} from '../../components/tinted.tsx';
import {PageHeading} from '../parts.tsx';
import {ReviewCells} from '../ReviewCells.tsx';
import {formatSeller} from '../staffTexts.ts';
import {QueuePager, Table} from '../Table.tsx';

type Row = Awaited<ReturnType<typeof listPendingVerifications>>[number];

interface Props extends QueuePage<Row> {
  now: Date;
}

export function VerificationQueuePage({rows, pageNumber, hasNextPage, now}: Props) {
  return (
    <>
      <PageHeading
        title="Verifications"
        description="Sellers who asked for the ID verified badge, longest waiting first."
      />
      {rows.length === 0 ? (
        <div className="card">
          <Message
            heading="h2"
            icon="id-card"
            tone="success"
            title="Nothing to review"
            body="A seller appears here after sending an ID number, a selfie and a business licence from the app."
          />
        </div>
      ) : (
        <Table columns={['Seller', 'City', 'Deliveries', 'Waiting', '']}>
          {rows.map(({verification, seller}) => (
            <tr key={verification.id}>
              <td>
                <div className="row">
                  <Avatar name={seller.displayName ?? ''} />
                  <div>
                    <b>{seller.displayName}</b>
                    <p className="caption">{formatSeller(seller.handle)}</p>
                  </div>
                </div>
              </td>
              <td>{seller.city}</td>
              <td className="digits">{seller.confirmedDeliveries}</td>
              <ReviewCells
                queuedAt={verification.submittedAt}
                now={now}
                href={`/staff/verifications/${verification.id}`}
                subject={formatSeller(seller.handle)}
              />
            </tr>
          ))}
        </Table>
      )}
      <QueuePager pageNumber={pageNumber} hasNextPage={hasNextPage} />
    </>
  );
}
