import type {NavigationProp} from '@react-navigation/native';
import type {ComponentType} from 'react';
import type {IconName} from '../../../components';
import type {RootStackParamList} from '../../../navigation/types';
import type {ParcelAction, ParcelDetail, PinPurpose} from '../../../services/generatedApi';
import {AbandonCarrierChangeSheet} from '../../changes/AbandonCarrierChangeSheet';
import {ChangeBuyerPhoneSheet} from '../../changes/ChangeBuyerPhoneSheet';
import {ChangeCarrierSheet} from '../../changes/ChangeCarrierSheet';
import {ChangeEtaSheet} from '../../changes/ChangeEtaSheet';
import {ChangeOfficeSheet} from '../../changes/ChangeOfficeSheet';
import {DeleteParcelSheet} from '../../changes/DeleteParcelSheet';
import {NoShowSheet} from '../../changes/NoShowSheet';
import {RequestCancelSheet} from '../../changes/RequestCancelSheet';
import {OpenDisputeSheet} from '../../disputes/OpenDisputeSheet';
import {ShareProofSheet} from '../../proof/ShareProofSheet';

/** Actions that change nothing on the server, and so apply to every parcel. */
export const LOCAL_ACTIONS = ['show_sticker', 'scan_sticker', 'send_another'] as const;

export type DetailAction = ParcelAction | (typeof LOCAL_ACTIONS)[number];

export type ActionSheetProps = {parcel: ParcelDetail; onClose: () => void};

type ActionNavigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

type ActionDefinition = {
  icon: IconName;
  /** Mounted over the detail screen until it calls `onClose`. */
  Sheet?: ComponentType<ActionSheetProps>;
  openScreen?: (navigation: ActionNavigation, parcel: ParcelDetail) => void;
};

function openHandover(purpose: PinPurpose): ActionDefinition['openScreen'] {
  return (navigation, {id: parcelId}) => navigation.navigate('Handover', {parcelId, purpose});
}

export const ACTIONS: Record<DetailAction, ActionDefinition> = {
  confirm_pickup: {icon: 'bus', openScreen: openHandover('pickup')},
  confirm_carrier_change: {icon: 'bus', openScreen: openHandover('carrier_change')},
  confirm_collection: {icon: 'person', openScreen: openHandover('collection')},

  change_carrier: {icon: 'swap-horizontal', Sheet: ChangeCarrierSheet},
  abandon_carrier_change: {icon: 'arrow-undo', Sheet: AbandonCarrierChangeSheet},
  change_office: {icon: 'business', Sheet: ChangeOfficeSheet},
  change_eta: {icon: 'calendar', Sheet: ChangeEtaSheet},
  change_buyer_phone: {icon: 'call', Sheet: ChangeBuyerPhoneSheet},
  request_cancel: {icon: 'ban', Sheet: RequestCancelSheet},
  mark_no_show: {icon: 'alert-circle', Sheet: NoShowSheet},
  delete: {icon: 'trash', Sheet: DeleteParcelSheet},

  share_proof: {icon: 'document-text', Sheet: ShareProofSheet},
  open_dispute: {icon: 'flag', Sheet: OpenDisputeSheet},

  show_sticker: {
    icon: 'pricetag',
    openScreen: (navigation, {id: parcelId}) => navigation.navigate('Sticker', {parcelId}),
  },
  scan_sticker: {
    icon: 'qr-code',
    openScreen: (navigation, {code}) => navigation.navigate('Scan', {expectedCode: code}),
  },
  send_another: {
    icon: 'copy',
    openScreen: (navigation, {id: parcelId}) =>
      navigation.navigate('Register', {copyFromParcelId: parcelId}),
  },
};
