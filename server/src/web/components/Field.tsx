import {createElement, type LooseInputHTMLAttributes} from 'preact';

interface Props extends LooseInputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  control?: 'input' | 'textarea';
}

/** A labelled input. `error` replaces `hint` below it. */
export function Field({name, label, hint, error, control = 'input', ...attributes}: Props) {
  const description = error ?? hint;
  const descriptionId = description && `${name}-description`;
  return (
    <div className="field">
      <label className="label" htmlFor={name}>
        {label}
      </label>
      {createElement(control, {
        ...attributes,
        className: 'input',
        id: name,
        name,
        'aria-invalid': error ? true : undefined,
        'aria-describedby': descriptionId,
      })}
      {description && (
        <p
          id={descriptionId}
          className={error ? 'error' : 'caption'}
          role={error ? 'alert' : undefined}>
          {description}
        </p>
      )}
    </div>
  );
}
