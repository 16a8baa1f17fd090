export const inbox = {
  title: 'Inbox',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  section: {today: 'Today', earlier: 'Earlier'},
  empty: {
    title: 'Nothing new',
    message: 'Buyer replies, expired PINs and news about your plan will appear here.',
  },
  loadMoreError: "Older notifications couldn't be loaded.",

  cancel_confirmed: {title: 'Buyer agreed to cancel', body: '{{code}} is cancelled.'},
  cancel_denied: {title: 'Buyer said no to cancelling', body: '{{code}} goes ahead.'},
  cancel_expired: {
    title: "Buyer didn't answer",
    body: '{{code}} is not cancelled. You can ask again.',
  },
  pin_expired: {
    title: 'PIN expired',
    pickup: '{{code}} needs a new pickup PIN.',
    collection: '{{code}} needs a new collection PIN.',
    carrier_change: '{{code}} needs a new PIN for the new carrier.',
  },
  sms_failed: {
    title: 'SMS was not sent',
    pickup: "{{code}}: send the carrier's PIN again.",
    collection: "{{code}}: send the buyer's PIN again.",
    carrier_change: "{{code}}: send the new carrier's PIN again.",
  },
  dispute_opened: {
    seller: 'You opened a dispute',
    buyer: 'Buyer reported a problem',
    carrier: 'Carrier reported a problem',
    body: '{{code}} is with a reviewer.',
  },
  dispute_closed: {title: 'Dispute closed', body: '{{code}}: {{outcome}}.'},
  quota_warning: {
    free_one: '{{count}} free parcel left',
    free_other: '{{count}} free parcels left',
    monthly_one: '{{count}} parcel left this month',
    monthly_other: '{{count}} parcels left this month',
  },
  quota_reached: {free: 'Free parcels all used', monthly: "This month's parcels all used"},
  quotaAdvice: {
    free: 'Choose a plan to keep sending.',
    monthly: 'Your count resets on {{date}}.',
  },
  plan_activated: {title: '{{plan}} is active', body: 'Your plan runs until {{date}}.'},
  plan_expiring: {title: '{{plan}} ends on {{date}}', body: 'Renew it to keep sending.'},
  plan_expired: {title: '{{plan}} has ended', body: 'Free limits apply. Handovers still work.'},
  payment_failed: {
    title: "Payment didn't go through",
    body: 'Check your {{plan}} payment before you try again.',
  },
  trusted_earned: {title: 'You are now Trusted', body: 'Your public page shows the badge.'},
  verification_approved: {
    title: 'Your identity is verified',
    body: 'Your public page shows the badge.',
  },
  verification_rejected: {
    title: 'Verification was not approved',
    body: 'See the reason and send it again.',
  },
};
