import type {Dependencies} from '../../dependencies.ts';
import {formatPhone} from '../../lib/phone.ts';
import {createReviewer, disableReviewer, listReviewers, setReviewerPassword} from './reviewers.ts';

const USAGE = `Usage: npm run staff -- <command>
  create <username> <phone>   Create a reviewer
  set-password <username>     Replace a password and end that reviewer's sessions
  disable <username>          Disable a reviewer and end their sessions
  list                        List all reviewers
Passwords are read from standard input.`;

/** Resolves to the command's output. */
export async function runStaffCommand(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  [command, username, ...phoneParts]: string[],
  readPassword: () => Promise<string>,
): Promise<string> {
  // An unquoted phone number with spaces arrives as several arguments.
  const phone = phoneParts.join(' ');
  if (command === 'create' && username && phone) {
    await createReviewer(dependencies, {username, phone, password: await readPassword()});
    return `Created reviewer "${username}".`;
  }
  if (command === 'set-password' && username && !phone) {
    await setReviewerPassword(dependencies, {username, password: await readPassword()});
    return `Replaced the password of reviewer "${username}".`;
  }
  if (command === 'disable' && username && !phone) {
    await disableReviewer(dependencies, username);
    return `Disabled reviewer "${username}".`;
  }
  if (command === 'list') {
    const lines = (await listReviewers(dependencies)).map(reviewer =>
      [
        reviewer.username,
        formatPhone(reviewer.phone),
        reviewer.disabledAt ? 'disabled' : 'active',
      ].join('\t'),
    );
    return lines.join('\n') || 'No reviewers exist.';
  }
  throw new Error(USAGE);
}
