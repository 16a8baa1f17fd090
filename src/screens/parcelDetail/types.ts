import type {ParcelDetail, ParcelSummary} from '../../services/generatedApi';

/** A parcel's detail, or its list card while the detail is unavailable. */
export type PartialParcel = ParcelSummary & Partial<ParcelDetail>;
