import type {ComponentChildren} from 'preact';

export function Table({columns, children}: {columns: string[]; children: ComponentChildren}) {
  return (
    <div className="card table">
      <table>
        <thead>
          <tr>
            {columns.map(column => (
              <th key={column} className="label" scope="col">
                {column || <span className="screen-reader">Action</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

type Parameters = Record<string, string>;

/** `links` maps a label to the query parameters of its page, or to false when there is none. */
function Pager({links}: {links: Record<string, Parameters | false>}) {
  if (!Object.values(links).some(Boolean)) return null;
  return (
    <nav className="row pager" aria-label="Pages">
      {Object.entries(links).map(
        ([label, parameters]) =>
          parameters && (
            <a
              key={label}
              className="button outline compact"
              href={`?${new URLSearchParams(parameters)}`}>
              {label}
            </a>
          ),
      )}
    </nav>
  );
}

export function CursorPager(props: {
  filter: Parameters;
  cursor?: string;
  nextCursor: string | null;
}) {
  const {filter, cursor, nextCursor} = props;
  return (
    <Pager
      links={{
        Newest: cursor !== undefined && filter,
        Older: nextCursor !== null && {...filter, cursor: nextCursor},
      }}
    />
  );
}

export function QueuePager({pageNumber, hasNextPage}: {pageNumber: number; hasNextPage: boolean}) {
  return (
    <Pager
      links={{
        Previous: pageNumber > 1 && {page: String(pageNumber - 1)},
        Next: hasNextPage && {page: String(pageNumber + 1)},
      }}
    />
  );
}
