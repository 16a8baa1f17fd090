import {Ajv} from 'ajv';
import {Type, type Static, type TObject} from 'typebox';

export type Environment = Record<string, string | undefined>;

/** Lists every problem, and never a value, because a value can be a secret. */
export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration:', ...problems].join('\n  '));
  }
}

/** `requirement` completes the sentence "It must be …" of the error message. */
export function defineTextSetting(pattern: RegExp, requirement: string, defaultValue?: string) {
  return Type.String({pattern: pattern.source, description: requirement, default: defaultValue});
}

export function defineIntegerSetting(minimum: number, defaultValue: number, maximum = 1e9) {
  const description = `an integer from ${minimum} to ${maximum}`;
  return Type.Integer({minimum, maximum, description, default: defaultValue});
}

export function defineChoiceSetting<const Values extends string[]>(
  values: Values,
  defaultValue: Values[number],
) {
  return Type.Enum(values, {description: `one of ${values.join(', ')}`, default: defaultValue});
}

const ajv = new Ajv({allErrors: true, coerceTypes: true, useDefaults: true});

/** An empty value counts as not set. */
export function readSettings<Schema extends TObject>(schema: Schema, environment: Environment) {
  const settings: unknown = Object.fromEntries(
    Object.entries(environment).filter(([name, value]) => name in schema.properties && value),
  );
  const validate = ajv.compile<Static<Schema>>(schema);
  if (validate(settings)) return settings;

  const problems = (validate.errors ?? []).map(({instancePath, params}) => {
    const name: string = params.missingProperty ?? instancePath.slice(1);
    const {description} = Object(schema.properties[name]);
    return `${name} is ${environment[name] ? 'invalid' : 'not set'}. It must be ${description}.`;
  });
  throw new SettingsError([...new Set(problems)]);
}
