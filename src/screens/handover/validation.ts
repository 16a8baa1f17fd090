import {object, string} from 'yup';
import {i18n} from '../../i18n';
import type {PinPurpose} from '../../services/generatedApi';
import {createTextSchema} from '../../utils/fieldSchemas';

export const MAX_PHOTO_COUNT = 3;
export const MAX_NOTE_LENGTH = 500;
const MAX_WAYBILL_LENGTH = 40;

export function createHandoverSchema(purpose: PinPurpose) {
  if (purpose !== 'collection')
    return object({waybillNumber: createTextSchema(MAX_WAYBILL_LENGTH)});
  return object({
    condition: string().required(i18n.t('errors:codes.condition_required')),
    note: string().when('condition', {
      is: 'damaged',
      then: () => createTextSchema(MAX_NOTE_LENGTH).required(i18n.t('errors:codes.note_required')),
    }),
  });
}
