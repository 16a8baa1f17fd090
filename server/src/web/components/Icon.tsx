// Ionicons, copyright 2015-present Ionic (https://ionic.io), under the MIT licence.
import ionicons from '@iconify-json/ion/icons.json' with {type: 'json'};

export type IconName = keyof typeof ionicons.icons;

/** Inline, so that a page needs no second request. The adjacent text carries the meaning. */
export function Icon({name}: {name: IconName}) {
  return (
    <svg
      viewBox="0 0 512 512"
      aria-hidden
      dangerouslySetInnerHTML={{__html: ionicons.icons[name].body}}
    />
  );
}
