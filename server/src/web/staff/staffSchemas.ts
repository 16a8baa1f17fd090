import {Type} from 'typebox';

export const ParcelCode = Type.String({pattern: '^[A-Z]{3}-[A-Z2-9]{4}$'});
export const FormText = Type.String({default: ''});
export const QueueQuery = Type.Object({
  page: Type.Integer({minimum: 1, maximum: 10_000, default: 1}),
});
