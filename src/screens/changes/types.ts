import type {ParcelDetail} from '../../services/generatedApi';

export type ChangeSheetProps = {parcel: ParcelDetail; onClose: () => void};
