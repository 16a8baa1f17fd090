import {expect, test} from 'vitest';
import {createTestServer} from '../../../test/support/testServer.ts';
import {authenticateReviewer} from './authenticateReviewer.ts';
import {listReviewers} from './reviewers.ts';
import {runStaffCommand} from './staffCommand.ts';

const server = await createTestServer();
const PASSWORD = 'a long passphrase';

function runCommand(commandLine, password = PASSWORD) {
  return runStaffCommand(server, commandLine.split(' '), async () => password);
}

test('list shows created and disabled reviewers', async () => {
  await runCommand('create juma 0712 345 678');
  await runCommand('create Amina +255754111218');
  await runCommand('disable juma');

  expect(await runCommand('list')).toBe(
    'amina\t0754 111 218\tactive\njuma\t0712 345 678\tdisabled',
  );
});

test('equal passwords are stored as different hashes', async () => {
  await runCommand('create juma 0712345678');
  await runCommand('create amina 0754111218');

  const [first, second] = await listReviewers(server);

  expect(first.passwordHash).toMatch(/^[\w-]{22}\.[\w-]{43}$/);
  expect(first.passwordHash).not.toBe(second.passwordHash);
});

test('set-password replaces the password', async () => {
  await runCommand('create juma 0712345678');

  await runCommand('set-password juma', 'another passphrase');

  expect(
    await authenticateReviewer(server, {username: 'juma', password: PASSWORD}, '127.0.0.1'),
  ).toBeNull();
  expect(
    await authenticateReviewer(
      server,
      {username: 'juma', password: 'another passphrase'},
      '127.0.0.1',
    ),
  ).toMatchObject({username: 'juma'});
});

test('a username cannot be created twice', async () => {
  await runCommand('create juma 0712345678');

  await expect(runCommand('create juma 0754111218')).rejects.toThrow('already exists');
});

test.each([
  ['create juma 0712345678', 'too short', 'password must have at least 12 characters.'],
  ['create juma 0222110000', PASSWORD, 'The phone number is a landline.'],
  ['create j 0712345678', PASSWORD, 'username must be 3 to 30 characters'],
  ['disable nobody', PASSWORD, 'No reviewer has username "nobody".'],
  ['create juma', PASSWORD, 'Usage: npm run staff'],
])(
  '"%s" with the password "%s" fails with its cause',
  async (commandLine, password, expectedMessage) => {
    await expect(runCommand(commandLine, password)).rejects.toThrow(expectedMessage);
  },
);
