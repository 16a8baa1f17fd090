import {createContext, use, type ReactNode} from 'react';

export const CsrfTokenContext = createContext('');

export function PostForm(props: {action: string; className?: string; children: ReactNode}) {
  const {children, ...attributes} = props;
  return (
    <form {...attributes} method="post">
      <input type="hidden" name="_csrf" value={use(CsrfTokenContext)} />
      {children}
    </form>
  );
}
