import {useState, type CSSProperties, type FormEvent} from 'react';
import {Overlay} from '../../src/components/Overlay';
import type {DatePickerProps} from '../../src/device/types';

export function PreviewDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.value);

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    props.onConfirm(date);
  }

  return (
    <Overlay onClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form data-testid="date-picker" style={styles.dialog} onSubmit={handleSubmit}>
          <input
            data-testid="date-picker-input"
            aria-label="Date"
            type="date"
            required
            value={date}
            min={props.minimumDate}
            max={props.maximumDate}
            onChange={event => setDate(event.target.value)}
            style={styles.input}
          />
          <button
            data-testid="date-picker-cancel"
            type="button"
            onClick={props.onCancel}
            style={styles.button}>
            {props.cancelLabel}
          </button>
          <button data-testid="date-picker-confirm" type="submit" style={styles.button}>
            {props.confirmLabel}
          </button>
        </form>
      </div>
    </Overlay>
  );
}

const styles = {
  backdrop: {flex: 1, display: 'grid', placeItems: 'center', background: '#0F172A99'},
  dialog: {
    display: 'grid',
    gridTemplateColumns: '1fr 1fr',
    gap: 12,
    width: 280,
    boxSizing: 'border-box',
    padding: 20,
    borderRadius: 24,
    colorScheme: 'light dark',
    background: 'light-dark(#FFFFFF, #1E293B)',
  },
  input: {
    gridColumn: 'span 2',
    padding: 12,
    border: '1px solid #94A3B8',
    borderRadius: 12,
    background: 'none',
    color: 'CanvasText',
    font: '18px system-ui',
  },
  button: {
    height: 44,
    border: 0,
    background: 'none',
    color: 'light-dark(#4F46E5, #A5B4FC)',
    font: '600 15px system-ui',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
