import type {Language} from '../../lib/language.ts';
import {compactParcelCode, parseParcelCode} from '../../modules/parcels/parcelCode.ts';
import {Field} from '../components/Field.tsx';
import {Icon} from '../components/Icon.tsx';
import {publicTexts} from '../texts/publicTexts.ts';

const COMPACT_CODE_LENGTH = 7;
const MAX_INPUT_LENGTH = 200;

function getErrorKey(input: string) {
  if (!input.trim()) return 'empty';
  if (parseParcelCode(input)) return 'unknown';
  const {length} = compactParcelCode(input);
  if (length === COMPACT_CODE_LENGTH) return 'malformed';
  return length < COMPACT_CODE_LENGTH ? 'tooShort' : 'tooLong';
}

interface Props {
  language: Language;
  /** The input of a failed lookup, shown again with its error. */
  failedInput?: string;
}

export function LookupForm({language, failedInput}: Props) {
  const text = publicTexts[language].lookup;
  return (
    <form className="card stack lookup" action="/" role="search">
      <Field
        name="code"
        label={text.label}
        hint={text.hint}
        error={failedInput === undefined ? undefined : text.errors[getErrorKey(failedInput)]}
        defaultValue={failedInput?.slice(0, MAX_INPUT_LENGTH)}
        placeholder="MWZ-7K4Q"
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect="off"
        spellcheck={false}
        enterkeyhint="search"
      />
      <input type="hidden" name="lang" value={language} />
      <button className="button">
        <Icon name="search" />
        {text.submit}
      </button>
    </form>
  );
}
