export const deleteAccount = {
  warningTitle: "This can't be undone",
  warning: 'Export your deliveries and share any proof that you may need first.',
  goes: 'What goes',
  stays: 'What stays',
  items: {
    profile: {
      title: 'Your profile',
      subtitle: 'Name, phone number, public page, badges and ID documents',
    },
    parcels: {
      title: 'Parcels with no handover',
      subtitle: 'And those on their way can no longer be confirmed',
    },
    details: {
      title: 'All photos, notes and numbers',
      subtitle: 'Also your contacts, inbox and API keys',
    },
    plan: {title: 'Your plan', subtitle: 'Days that are left are not refunded'},
    records: {
      title: 'The record of each handover',
      subtitle: 'Code, destination, value, status and times, without your name',
    },
    disputes: {
      title: 'Evidence in an open dispute',
      subtitle: "Its photos and its reporters' numbers, until it closes",
    },
    payments: {title: 'Payment amounts and dates', subtitle: "Without the payer's number"},
    reservations: {
      title: 'Your number and handle, scrambled',
      subtitle: 'So nobody takes your handle, and the free parcels do not reset',
    },
  },
  offline: 'Deleting your account needs a connection.',
  sendCode: 'Send me the code',
  codeTitle: 'Confirm with the code',
  finalWarning: 'Your photos, notes and public page will be erased for good.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
  deleted: 'Your account is deleted.',
};
