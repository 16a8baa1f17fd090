import {formatAmount} from '../../../lib/amount.ts';
import type {listOpenDisputes} from '../../../modules/disputes/disputeQueries.ts';
import type {QueuePage} from '../../../modules/staff/paging.ts';
import {Message} from '../../components/Message.tsx';
import {PageHeading, StatusBadge} from '../parts.tsx';
import {ReviewCells} from '../ReviewCells.tsx';
import {formatSeller, partyLabels} from '../staffTexts.ts';
import {QueuePager, Table} from '../Table.tsx';

type Row = Awaited<ReturnType<typeof listOpenDisputes>>[number];

interface Props extends QueuePage<Row> {
  now: Date;
}

export function DisputeQueuePage({rows, pageNumber, hasNextPage, now}: Props) {
  return (
    <>
      <PageHeading title="Disputes" description="Open disputes, longest waiting first." />
      {rows.length === 0 ? (
        <div className="card">
          <Message
            heading="h2"
            icon="shield-checkmark"
            tone="success"
            title="No open disputes"
            body="A dispute appears here when a seller opens one in the app, or a buyer or carrier reports a problem by SMS."
            action={{label: 'Find a parcel', href: '/staff/parcels'}}
          />
        </div>
      ) : (
        <Table columns={['Parcel', 'Status', 'Seller', 'Opened by', 'Waiting', '']}>
          {rows.map(({dispute, parcel, sellerHandle}) => (
            <tr key={dispute.id}>
              <td>
                <span className="code">{parcel.code}</span>
                <p className="caption digits">{formatAmount(parcel.declaredValueTzs)}</p>
              </td>
              <td>
                <StatusBadge parcel={parcel} />
              </td>
              <td>{formatSeller(sellerHandle)}</td>
              <td>{partyLabels[dispute.openedBy]}</td>
              <ReviewCells
                queuedAt={dispute.openedAt}
                now={now}
                href={`/staff/parcels/${parcel.code}`}
                subject={parcel.code}
              />
            </tr>
          ))}
        </Table>
      )}
      <QueuePager pageNumber={pageNumber} hasNextPage={hasNextPage} />
    </>
  );
}
