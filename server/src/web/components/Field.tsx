import type {InputHTMLAttributes} from 'react';

interface Props extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  control?: 'input' | 'textarea';
}

/** A labelled input. `error` replaces `hint` below it. */
export function Field({
  name,
  label,
  hint,
  error,
  control: Control = 'input',
  ...attributes
}: Props) {
  const description = error ?? hint;
  const descriptionId = description && `${name}-description`;
  return (
    <div className="field">
      <label className="label" htmlFor={name}>
        {label}
      </label>
      <Control
        {...attributes}
        className="input"
        id={name}
        name={name}
        aria-invalid={error ? true : undefined}
        aria-describedby={descriptionId}
      />
      {description && (
        <p id={descriptionId} className={error ? 'error' : 'caption'} role={error && 'alert'}>
          {description}
        </p>
      )}
    </div>
  );
}
