import {maskPhone} from '../../../lib/phone.ts';
import {Field} from '../../components/Field.tsx';
import {Notice} from '../../components/tinted.tsx';
import {EntranceLayout} from '../EntranceLayout.tsx';
import {PostForm} from '../PostForm.tsx';

export function PasswordPage(props: {username?: string; error?: string; isExpired?: boolean}) {
  const {username, error, isExpired} = props;
  return (
    <EntranceLayout title="Sign in">
      <div>
        <h1>Sign in</h1>
        <p className="secondary">After your password, we send a code to your phone.</p>
      </div>
      {isExpired && (
        <Notice icon="time" tone="warning" role="status">
          Your session has ended. Sign in again.
        </Notice>
      )}
      <PostForm action="/staff/sign-in" className="stack">
        <Field
          name="username"
          label="Username"
          defaultValue={username}
          autoComplete="username"
          autoCapitalize="none"
          spellcheck={false}
          autoFocus={!username}
          required
        />
        <Field
          name="password"
          label="Password"
          type="password"
          error={error}
          autoComplete="current-password"
          autoFocus={Boolean(username)}
          required
        />
        <button className="button">Continue</button>
      </PostForm>
    </EntranceLayout>
  );
}

export function CodePage({phone, error, status}: {phone: string; error?: string; status?: string}) {
  return (
    <EntranceLayout title="Enter your code">
      <div>
        <h1>Enter your code</h1>
        <p className="secondary">{`We sent it by SMS to ${maskPhone(phone)}.`}</p>
      </div>
      {status && (
        <Notice icon="chatbubble-ellipses" tone="accent" role="status">
          {status}
        </Notice>
      )}
      <PostForm action="/staff/sign-in/code" className="stack">
        <Field
          name="code"
          label="6-digit code"
          error={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          required
        />
        <button className="button">Sign in</button>
      </PostForm>
      <div className="row">
        <PostForm action="/staff/sign-in/resend">
          <button className="button plain">Send a new code</button>
        </PostForm>
        <PostForm action="/staff/sign-out">
          <button className="button plain">Start again</button>
        </PostForm>
      </div>
    </EntranceLayout>
  );
}
