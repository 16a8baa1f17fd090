import type {EventType} from '../../db/schema/parcels.ts';
import {formatDate, formatDateTime} from '../../lib/dates.ts';
import type {Language} from '../../lib/language.ts';
import {getDisplayEventType} from '../../modules/parcels/displayTypes.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import {TimelineRow} from '../components/TimelineRow.tsx';
import {publicTexts} from '../texts/publicTexts.ts';
import type {PublicParcel} from './publicParcel.ts';

interface EventGroup {
  type: EventType;
  instants: [Date, ...Date[]];
}

/** Newest first, with consecutive wrong PINs in one group. */
function groupEvents(events: PublicParcel['events']): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const {type, at} of events.toReversed()) {
    const lastGroup = groups.at(-1);
    if (type === 'pin_wrong' && lastGroup?.type === type) lastGroup.instants.push(at);
    else groups.push({type, instants: [at]});
  }
  return groups;
}

export function PublicTimeline({parcel, language}: {parcel: PublicParcel; language: Language}) {
  const text = publicTexts[language].parcel;
  return (
    <section className="card stack history">
      <div className="spread">
        <h2 className="label">{text.history}</h2>
        <span className="caption">{text.timeZone}</span>
      </div>
      <ol className="timeline">
        {groupEvents(parcel.events).map(({type, instants}, index) => {
          const displayType = getDisplayEventType(type, parcel.condition);
          const [latestAt] = instants;
          const date = formatDate(latestAt, language);
          const isGroup = instants.length > 1;
          const title = isGroup
            ? text.formatWrongPinCount(instants.length)
            : parcelTexts[language].events[displayType];
          return (
            <TimelineRow key={index} type={displayType} title={title} at={latestAt}>
              {isGroup ? (
                <details className="caption">
                  <summary>{date}</summary>
                  {instants.map((at, attemptIndex) => (
                    <p key={attemptIndex}>{formatDateTime(at, language)}</p>
                  ))}
                </details>
              ) : (
                <p className="caption">{date}</p>
              )}
            </TimelineRow>
          );
        })}
      </ol>
    </section>
  );
}
