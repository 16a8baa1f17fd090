import type {ComponentChildren} from 'preact';
import {toLocalTime} from '../../lib/time.ts';
import {type DisplayEventType} from '../../modules/parcels/displayTypes.ts';
import {eventAppearances} from './appearance.ts';
import {IconBox} from './tinted.tsx';

interface Props {
  type: DisplayEventType;
  title: string;
  at: Date;
  children: ComponentChildren;
}

export function TimelineRow({type, title, at, children}: Props) {
  return (
    <li>
      <IconBox {...eventAppearances[type]} />
      <div className="grow">
        <div className="spread">
          <b>{title}</b>
          <time className="caption">{toLocalTime(at)}</time>
        </div>
        {children}
      </div>
    </li>
  );
}
