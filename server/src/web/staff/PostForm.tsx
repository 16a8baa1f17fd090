import {createContext, type ComponentChildren} from 'preact';
import {useContext} from 'preact/hooks';

export const CsrfTokenContext = createContext('');

export function PostForm(props: {action: string; className?: string; children: ComponentChildren}) {
  const {children, ...attributes} = props;
  return (
    <form {...attributes} method="post">
      <input type="hidden" name="_csrf" value={useContext(CsrfTokenContext)} />
      {children}
    </form>
  );
}
