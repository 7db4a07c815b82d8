export async function reconcileNotifications() {}
