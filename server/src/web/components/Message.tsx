import type {Appearance} from './appearance.ts';
import {IconBox} from './tinted.tsx';

interface Props extends Appearance {
  title: string;
  body: string;
  action?: {label: string; href: string};
  heading?: 'h1' | 'h2';
}

/** An empty or error state. */
export function Message({icon, tone, title, body, action, heading: Heading = 'h1'}: Props) {
  return (
    <div className="message">
      <IconBox icon={icon} tone={tone} />
      <Heading>{title}</Heading>
      <p className="secondary">{body}</p>
      {action && (
        <a className="button" href={action.href}>
          {action.label}
        </a>
      )}
    </div>
  );
}
