import type {ComponentChildren} from 'preact';
import type {Parcel} from '../../db/schema/parcels.ts';
import {getDisplayStatus} from '../../modules/parcels/displayTypes.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import {statusAppearances} from '../components/appearance.ts';
import {Icon} from '../components/Icon.tsx';
import {Logo} from '../components/Logo.tsx';
import {Badge} from '../components/tinted.tsx';

export function StaffBrand() {
  return (
    <div className="brand">
      <Logo />
      Kabidhi
      <span className="badge accent">Staff</span>
    </div>
  );
}

interface HeadingProps {
  title: string;
  description: string;
  back?: {label: string; href: string};
  children?: ComponentChildren;
}

export function PageHeading({title, description, back, children}: HeadingProps) {
  return (
    <div className="row wrap heading">
      {back && (
        <a className="button outline compact" href={back.href} aria-label={back.label}>
          <Icon name="chevron-back" />
        </a>
      )}
      <div className="grow">
        <h1>{title}</h1>
        <p className="secondary">{description}</p>
      </div>
      {children}
    </div>
  );
}

export function Section({title, children}: {title: string; children: ComponentChildren}) {
  return (
    <section className="card stack">
      <h2 className="label">{title}</h2>
      {children}
    </section>
  );
}

/** Omits each fact that has no value. */
export function Facts({facts}: {facts: Record<string, ComponentChildren>}) {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function StatusBadge({parcel}: {parcel: Pick<Parcel, 'status' | 'condition'>}) {
  const status = getDisplayStatus(parcel);
  return <Badge {...statusAppearances[status]}>{parcelTexts.en.statuses[status]}</Badge>;
}

export function ParcelLink({code}: {code: string}) {
  return (
    <a className="code" href={`/staff/parcels/${code}`}>
      {code}
    </a>
  );
}
