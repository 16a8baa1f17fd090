export const apiKeys = {
  title: 'API keys',
  upgrade: {
    title: 'Part of the Business plan',
    message: 'With a key, your website can show your confirmed deliveries and your badges.',
    paused:
      'These keys do not work without the Business plan. They work again when you pay for it.',
    action: 'See plans',
  },
  empty: {
    title: 'No keys yet',
    message:
      'Create a key and give it to whoever builds your website, to show your reputation there.',
  },
  list: 'Your keys',
  suffix: 'Ends in {{suffix}}',
  lastUsed: 'Last used: {{time}}',
  neverUsed: 'Never used',
  limitReached: 'You have the most keys allowed. Revoke one to create another.',
  usage: {
    title: 'For your developer',
    limit: 'A key allows {{requests}} requests a minute. Keep it on the server, not in a web page.',
  },
  create: {
    action: 'Create a key',
    name: 'Key name',
    placeholder: 'e.g. My website',
    hint: 'Only you see it. It tells your keys apart.',
    nameRequired: 'Give the key a name.',
    submit: 'Create key',
  },
  created: {
    title: 'Your new key',
    warning: 'It is shown only this once. Share or copy it now.',
    unsaved: 'Save the key first, then tap “I have saved it”.',
    share: 'Share key',
    done: 'I have saved it',
  },
  revoke: {
    label: 'Revoke {{name}}',
    title: 'Revoke this key?',
    message:
      'A website that uses “{{name}}” stops getting your reputation at once. This cannot be undone.',
    confirm: 'Revoke key',
    done: 'Key revoked',
  },
};
