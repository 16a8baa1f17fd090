import type {ErrorCode, ParcelDetail} from '../../../services/generatedApi';
import type {Tone} from '../../../theme';
import {LOCAL_ACTIONS, type DetailAction} from './actionTable';

/** In order of priority. */
const PRIMARY_ACTIONS = [
  'confirm_carrier_change',
  'confirm_pickup',
  'confirm_collection',
  'share_proof',
] as const;

const MENU_SECTIONS: {tone: Tone; actions: DetailAction[]}[] = [
  {tone: 'accent', actions: [...PRIMARY_ACTIONS, ...LOCAL_ACTIONS]},
  {
    tone: 'accent',
    actions: [
      'abandon_carrier_change',
      'change_carrier',
      'change_office',
      'change_eta',
      'change_buyer_phone',
    ],
  },
  {tone: 'danger', actions: ['request_cancel', 'mark_no_show', 'open_dispute', 'delete']},
];

export type PrimaryAction = (typeof PRIMARY_ACTIONS)[number];
export type MenuItem = {action: DetailAction; tone: Tone; blockedReason?: ErrorCode};

export function getPrimaryAction({availableActions}: ParcelDetail): PrimaryAction | undefined {
  return PRIMARY_ACTIONS.find(action => availableActions.includes(action));
}

/** Returns the sections of the "More" sheet: every available or blocked action but the primary one. */
export function getMenuSections(parcel: ParcelDetail): MenuItem[][] {
  const primaryAction = getPrimaryAction(parcel);
  const availableActions: DetailAction[] = [...parcel.availableActions, ...LOCAL_ACTIONS];
  return MENU_SECTIONS.map(({tone, actions}) =>
    actions
      .filter(action => action !== primaryAction)
      .map(action => ({
        action,
        tone,
        blockedReason: parcel.blockedActions.find(blocked => blocked.action === action)?.reason,
      }))
      .filter(({action, blockedReason}) => blockedReason || availableActions.includes(action)),
  ).filter(section => section.length > 0);
}
