import type {ErrorCode} from '../../../errors.ts';
import {formatDate} from '../../../lib/dates.ts';
import {maskPhone, parsePhone} from '../../../lib/phone.ts';
import type {SearchResults} from '../../../modules/staff/searchParcels.ts';
import {Field} from '../../components/Field.tsx';
import {Icon} from '../../components/Icon.tsx';
import {Message} from '../../components/Message.tsx';
import {PageHeading, ParcelLink, StatusBadge} from '../parts.tsx';
import {formatSeller} from '../staffTexts.ts';
import {CursorPager, Table} from '../Table.tsx';

const PHONE_ERRORS: Partial<Record<ErrorCode, string>> = {
  phone_too_short: 'This phone number is missing digits.',
  phone_too_long: 'This phone number has too many digits.',
  phone_landline: 'This is a landline. Parcels have mobile numbers only.',
  phone_foreign: 'This is not a Tanzanian number.',
};

function findPhoneError(search: string): string | undefined {
  const parsed = parsePhone(search);
  return 'errorCode' in parsed ? PHONE_ERRORS[parsed.errorCode] : undefined;
}

function ResultTable({items}: Pick<SearchResults, 'items'>) {
  return (
    <Table columns={['Parcel', 'Status', 'Seller', 'Buyer', 'Registered']}>
      {items.map(({parcel, sellerHandle}) => (
        <tr key={parcel.id}>
          <td>
            <ParcelLink code={parcel.code} />
            <p className="caption">{parcel.destinationCity}</p>
          </td>
          <td>
            <StatusBadge parcel={parcel} />
          </td>
          <td>{formatSeller(sellerHandle)}</td>
          <td className="digits">{parcel.buyerPhone && maskPhone(parcel.buyerPhone)}</td>
          <td className="digits secondary">{formatDate(parcel.createdAt, 'en')}</td>
        </tr>
      ))}
    </Table>
  );
}

export function SearchPage(props: {
  search: string;
  cursor?: string;
  results: SearchResults | null;
}) {
  const {search, cursor, results} = props;
  const hasMatches = results !== null && results.items.length > 0;
  return (
    <>
      <PageHeading title="Parcels" description="Find any parcel and open its whole record." />
      <form className="card search" action="/staff/parcels" role="search">
        <Field
          name="search"
          type="search"
          label="Code, phone or handle"
          placeholder="MWZ-7K4Q, 0712 345 678 or @handle"
          hint="A phone number can be the seller's, or any current or earlier buyer's or carrier's."
          error={hasMatches ? undefined : findPhoneError(search)}
          defaultValue={search}
          autoComplete="off"
          spellcheck={false}
          autoFocus={!hasMatches}
        />
        <button className="button">
          <Icon name="search" />
          Search
        </button>
      </form>
      {hasMatches ? (
        <ResultTable items={results.items} />
      ) : (
        <Message
          heading="h2"
          icon={results ? 'search' : 'cube'}
          tone="accent"
          title={results ? 'No parcels match' : 'Search to see parcels'}
          body={
            results
              ? 'Check for a typing mistake. The search needs a whole code, phone number or handle.'
              : 'Opening a parcel shows private details, and is recorded in the audit log.'
          }
        />
      )}
      <CursorPager filter={{search}} cursor={cursor} nextCursor={results?.nextCursor ?? null} />
    </>
  );
}
