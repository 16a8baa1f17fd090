import type {Dependencies} from '../src/dependencies.ts';
import {createReviewer, listReviewers} from '../src/modules/staff/reviewers.ts';
import {createUniqueDigits} from './uniqueDigits.ts';

export const TEST_REVIEWER = {
  username: 'reviewer',
  password: 'kabidhi-reviewer',
  phone: '+255700000900',
};

export async function createTestReviewerIfMissing(dependencies: Dependencies): Promise<void> {
  const reviewers = await listReviewers(dependencies);
  if (reviewers.some(({username}) => username === TEST_REVIEWER.username)) return;
  await createReviewer(dependencies, TEST_REVIEWER);
}

/** Has a phone of its own, so that its sign-in codes and their limits belong to one test. */
export async function createUniqueReviewer(dependencies: Dependencies) {
  const digits = createUniqueDigits();
  const account = {
    username: `reviewer-${digits}`,
    password: TEST_REVIEWER.password,
    phone: `+25561${digits}`,
  };
  await createReviewer(dependencies, account);
  return account;
}
