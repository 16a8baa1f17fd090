import type {ParcelEvent} from '../../../services/generatedApi';
import {toIsoDate} from '../../../utils/dates';

export type EventGroup = [newest: ParcelEvent, ...older: ParcelEvent[]];

/** Orders `events` newest first, and groups consecutive wrong PINs of one handover and day. */
export function groupEvents(events: ParcelEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of [...events].reverse()) {
    const lastGroup = groups[groups.length - 1];
    const continuesGroup =
      event.type === 'pin_wrong' &&
      lastGroup?.[0].type === 'pin_wrong' &&
      lastGroup[0].data.purpose === event.data.purpose &&
      toIsoDate(lastGroup[0].at) === toIsoDate(event.at);
    if (continuesGroup) lastGroup.push(event);
    else groups.push([event]);
  }
  return groups;
}
