import type {NewParcel} from '../../src/modules/parcels/parcelSchemas.ts';
import {
  abandonChange,
  answerCancelRequest,
  confirmHandover,
  decideDispute,
  expireCancelRequest,
  expirePickupPin,
  failCollectionSms,
  openDispute,
  recordNoShow,
  reportProblem,
  requestCancel,
  resendPickupPin,
  setBuyerPhone,
  setCarrier,
  setEtaInDays,
  setOffice,
  waitHours,
  type ParcelStep,
} from './parcelSteps.ts';

export interface ParcelScenario {
  /** The age of the parcel. Its steps must take less time than this. */
  ageHours: number;
  /** Days from registration to the ETA. */
  etaInDays?: number;
  overrides?: Partial<NewParcel>;
  steps: ParcelStep[];
}

const pickUp = confirmHandover('pickup', 'bus');
const collect = confirmHandover('collection', 'tapedBox', {condition: 'intact'});

const routineDeliveries: ParcelScenario[] = Array.from({length: 23}, (_, index) => ({
  ageHours: 560 - index * 12,
  etaInDays: 1,
  ...(index % 6 === 5
    ? {overrides: {mode: 'self', destinationCity: 'Dar es Salaam'}, steps: [waitHours(2), collect]}
    : {steps: [pickUp, waitHours(22), collect]}),
}));

/** Oldest first. Together they produce every status and event type. */
export const parcelScenarios: ParcelScenario[] = [
  ...routineDeliveries,
  {
    ageHours: 280,
    etaInDays: 1,
    steps: [
      pickUp,
      waitHours(50),
      recordNoShow('parcel_lost'),
      openDispute('The bus office cannot find the parcel and has no record of it.'),
      waitHours(2),
      reportProblem('I went to the office twice and it was not there'),
      waitHours(18),
      decideDispute('not_delivered', "The carrier's PIN and photo confirm the pickup."),
    ],
  },
  {
    ageHours: 205,
    steps: [requestCancel, waitHours(49), expireCancelRequest, pickUp, waitHours(20), collect],
  },
  {
    ageHours: 170,
    etaInDays: 1,
    steps: [pickUp, setEtaInDays(2), waitHours(75), recordNoShow('buyer_absent')],
  },
  {ageHours: 140, steps: [requestCancel, answerCancelRequest('YES')]},
  {
    ageHours: 120,
    etaInDays: 2,
    steps: [
      pickUp,
      waitHours(8),
      setCarrier('+255744608192'),
      confirmHandover('carrier_change', 'receipt', {waybillNumber: 'KLM-20931'}),
      waitHours(18),
      collect,
    ],
  },
  {ageHours: 98, etaInDays: 1, steps: [pickUp, setCarrier('+255744608192'), abandonChange]},
  {
    ageHours: 75,
    etaInDays: 1,
    steps: [
      pickUp,
      waitHours(24),
      confirmHandover('collection', 'dentedBox', {
        condition: 'damaged',
        note: 'One corner is crushed and the lid is torn.',
      }),
      waitHours(2),
      reportProblem('The box came crushed and one item is broken'),
    ],
  },
  {
    ageHours: 52,
    steps: [setBuyerPhone('+255715222442'), resendPickupPin, pickUp, waitHours(23), collect],
  },
  {ageHours: 47, etaInDays: 3, steps: [pickUp, waitHours(20), failCollectionSms]},
  {ageHours: 30, etaInDays: 2, steps: [pickUp, waitHours(6), setCarrier('+255786550163')]},
  {ageHours: 27, etaInDays: 1, steps: [pickUp, waitHours(21), collect]},
  {ageHours: 22, steps: [requestCancel, answerCancelRequest('NO')]},
  {ageHours: 9, steps: [expirePickupPin]},
  {ageHours: 7, overrides: {mode: 'self', destinationCity: 'Dar es Salaam'}, steps: []},
  {ageHours: 5, etaInDays: 2, steps: [requestCancel]},
  {
    ageHours: 3,
    etaInDays: 1,
    steps: [
      confirmHandover('pickup', 'bus', {wrongPinCount: 2, waybillNumber: 'ABD-48213'}),
      setOffice('Town centre office'),
    ],
  },
  {ageHours: 1, etaInDays: 1, steps: []},
];
