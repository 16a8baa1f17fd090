import {MAX_DISPUTE_NOTE_LENGTH} from '../../../modules/disputes/disputeNote.ts';
import {Field} from '../../components/Field.tsx';
import {PostForm} from '../PostForm.tsx';
import {outcomeLabels} from '../staffTexts.ts';

export interface DecisionForm {
  outcome?: string;
  note?: string;
  outcomeError?: string;
  noteError?: string;
}

export function CloseDisputeForm({disputeId, form}: {disputeId: string; form: DecisionForm}) {
  const {outcomeError, noteError} = form;
  return (
    <PostForm action={`/staff/disputes/${disputeId}/close`} className="card stack">
      <fieldset id="decision" aria-describedby={outcomeError && 'outcome-error'}>
        <legend className="label">Outcome</legend>
        {Object.entries(outcomeLabels).map(([outcome, label], index) => (
          <label key={outcome} className="choice">
            <input
              type="radio"
              name="outcome"
              value={outcome}
              defaultChecked={outcome === form.outcome}
              autoFocus={index === 0 && Boolean(outcomeError)}
            />
            {label}
          </label>
        ))}
        {outcomeError && (
          <p id="outcome-error" className="error" role="alert">
            {outcomeError}
          </p>
        )}
      </fieldset>
      <Field
        control="textarea"
        name="note"
        label="Note"
        hint="The seller reads this, and it is printed in the proof."
        error={noteError}
        defaultValue={form.note}
        maxLength={MAX_DISPUTE_NOTE_LENGTH}
        autoFocus={Boolean(noteError)}
      />
      <button className="button">Close dispute</button>
      <p className="caption">
        This is final. Everyone who reported a problem gets the outcome by SMS, and released photos
        become private again.
      </p>
    </PostForm>
  );
}
