import {Type, type Static, type TProperties, type TSchema} from 'typebox';
import {languages} from './language.ts';

/** The schemas that become named components of the OpenAPI file. */
export const namedSchemas: TSchema[] = [];

/** Registers `schema` as the OpenAPI component `name` and returns a reference to it. */
export function defineSchema<Schema extends TSchema>(name: string, schema: Schema) {
  namedSchemas.push({...schema, $id: name});
  return Type.Unsafe<Static<Schema>>({$ref: `${name}#`});
}

export function defineEnum<const Values extends readonly string[]>(values: Values) {
  return Type.Unsafe<Values[number]>({type: 'string', enum: values});
}

/** `schema` must be inline, because OpenAPI 3.0 ignores `nullable` beside `$ref`. */
export function allowNull<Schema extends TSchema>(schema: Schema) {
  const enumValues = 'enum' in schema && Array.isArray(schema.enum) && [...schema.enum, null];
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    ...(enumValues && {enum: enumValues}),
    nullable: true,
  });
}

/** An object that rejects unknown properties. */
export function defineBody<Properties extends TProperties>(properties: Properties) {
  return Type.Object(properties, {additionalProperties: false});
}

export const NullableText = allowNull(Type.String());
export const Uuid = Type.String({pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'});
export const Instant = Type.String({format: 'date-time'});
export const CalendarDate = Type.String({format: 'date', pattern: '^2'});
export const Otp = Type.String({pattern: '^\\d{6}$'});
export const PhoneInput = Type.String({maxLength: 40, description: 'A mobile number, as typed.'});
export const Cursor = Type.String({pattern: '^\\d{1,15}$'});
export const IdParams = Type.Object({id: Uuid});
export const NoContent = Type.Null({description: 'No content'});
export const LanguageSchema = defineSchema('Language', defineEnum(languages));
