/** Newest first. */
export async function listNotifications(seller) {
  return (await seller.get('/notifications')).body.items;
}

/** Newest first. */
export async function listNotificationKinds(seller) {
  return (await listNotifications(seller)).map(({kind}) => kind);
}

/** The kind and data of each notification, oldest first. */
export async function listNotificationContents(seller) {
  return (await listNotifications(seller)).map(({kind, data}) => ({kind, ...data})).reverse();
}
