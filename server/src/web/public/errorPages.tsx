import type {Language} from '../../lib/language.ts';
import {MINUTE_SECONDS} from '../../lib/time.ts';
import {Message} from '../components/Message.tsx';
import {publicTexts} from '../texts/publicTexts.ts';
import {LookupForm} from './LookupForm.tsx';
import {PublicLayout} from './PublicLayout.tsx';

export function ParcelNotFoundPage({language, input}: {language: Language; input: string}) {
  const {notFoundTitle, notFoundBody} = publicTexts[language].lookup;
  return (
    <PublicLayout language={language} title={notFoundTitle}>
      <Message icon="cube" tone="accent" title={notFoundTitle} body={notFoundBody} />
      <LookupForm language={language} failedInput={input} />
    </PublicLayout>
  );
}

export function NotFoundPage({language, isSeller}: {language: Language; isSeller?: boolean}) {
  const {errors, footer} = publicTexts[language];
  const text = isSeller ? errors.sellerNotFound : errors.pageNotFound;
  return (
    <PublicLayout language={language} title={text.title}>
      <Message
        {...text}
        icon={isSeller ? 'storefront' : 'compass'}
        tone="accent"
        action={{label: footer.lookup, href: `/?lang=${language}`}}
      />
    </PublicLayout>
  );
}

export function RateLimitedPage(props: {language: Language; retryAfterSeconds: number}) {
  const {language, retryAfterSeconds} = props;
  const {rateLimited, retry} = publicTexts[language].errors;
  return (
    <PublicLayout language={language} title={rateLimited.title}>
      <Message
        icon="hourglass"
        tone="warning"
        title={rateLimited.title}
        body={rateLimited.formatBody(Math.ceil(retryAfterSeconds / MINUTE_SECONDS))}
        action={{label: retry, href: `?lang=${language}`}}
      />
    </PublicLayout>
  );
}

export function ServerErrorPage({language}: {language: Language}) {
  const {serverError, retry} = publicTexts[language].errors;
  return (
    <PublicLayout language={language} title={serverError.title}>
      <Message
        {...serverError}
        icon="cloud-offline"
        tone="danger"
        action={{label: retry, href: `?lang=${language}`}}
      />
    </PublicLayout>
  );
}
