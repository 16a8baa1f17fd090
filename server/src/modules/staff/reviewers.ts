import {eq} from 'drizzle-orm';
import {passwordAttempts, reviewers, staffSessions, type Reviewer} from '../../db/schema/staff.ts';
import type {Dependencies} from '../../dependencies.ts';
import {normalizePhone} from '../../lib/phone.ts';
import {cleanText} from '../../lib/text.ts';
import {hashPassword} from './passwords.ts';

const MIN_PASSWORD_LENGTH = 12;

type ReviewerDependencies = Pick<Dependencies, 'database' | 'clock'>;

export interface Credentials {
  username: string;
  password: string;
}

export function normalizeUsername(input: string): string {
  return cleanText(input).toLowerCase();
}

function hashNewPassword(password: string): Promise<string> {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    throw new Error(`password must have at least ${MIN_PASSWORD_LENGTH} characters.`);
  }
  return hashPassword(password);
}

export async function createReviewer(
  {database, clock}: ReviewerDependencies,
  account: Credentials & {phone: string},
): Promise<void> {
  const username = normalizeUsername(account.username);
  if (!/^[a-z0-9._-]{3,30}$/.test(username)) {
    throw new Error('username must be 3 to 30 characters from a-z, 0-9, ".", "_" and "-".');
  }
  const phone = normalizePhone(account.phone, 'phone');
  const passwordHash = await hashNewPassword(account.password);
  const {rowCount} = await database
    .insert(reviewers)
    .values({username, phone, passwordHash, createdAt: clock.now()})
    .onConflictDoNothing();
  if (rowCount === 0) throw new Error(`A reviewer with username "${username}" already exists.`);
}

async function updateReviewerAndEndSessions(
  {database}: ReviewerDependencies,
  username: string,
  changes: Partial<Reviewer>,
): Promise<void> {
  await database.transaction(async transaction => {
    const [reviewer] = await transaction
      .update(reviewers)
      .set(changes)
      .where(eq(reviewers.username, normalizeUsername(username)))
      .returning();
    if (!reviewer) throw new Error(`No reviewer has username "${username}".`);
    await transaction.delete(staffSessions).where(eq(staffSessions.reviewerId, reviewer.id));
    await transaction.delete(passwordAttempts).where(eq(passwordAttempts.reviewerId, reviewer.id));
  });
}

export function disableReviewer(dependencies: ReviewerDependencies, username: string) {
  const disabledAt = dependencies.clock.now();
  return updateReviewerAndEndSessions(dependencies, username, {disabledAt});
}

export async function setReviewerPassword(
  dependencies: ReviewerDependencies,
  {username, password}: Credentials,
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  await updateReviewerAndEndSessions(dependencies, username, {passwordHash});
}

export function listReviewers({database}: ReviewerDependencies): Promise<Reviewer[]> {
  return database.select().from(reviewers).orderBy(reviewers.username);
}
