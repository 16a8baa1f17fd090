import type {ComponentChildren} from 'preact';
import type {Appearance} from './appearance.ts';
import {Icon} from './Icon.tsx';

type Props = Appearance & {children: ComponentChildren};

export function IconBox({icon, tone}: Appearance) {
  return (
    <span className={`tinted ${tone}`}>
      <Icon name={icon} />
    </span>
  );
}

export function Avatar({name}: {name: string}) {
  return (
    <span className="tinted accent" aria-hidden>
      {/[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase()}
    </span>
  );
}

export function Badge({icon, tone, children}: Props) {
  return (
    <span className={`badge ${tone}`}>
      <Icon name={icon} />
      {children}
    </span>
  );
}

export function Notice({icon, tone, role, children}: Props & {role?: 'alert' | 'status'}) {
  return (
    <div className={`notice ${tone}`} role={role}>
      <Icon name={icon} />
      <div>{children}</div>
    </div>
  );
}
