export const notifications = {
  title: 'Notifications',
  unreadCount: '{{unreadCount}} unread',
  new: 'New',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications',
  emptyMessage: 'Delays, cancelled trips, refund approvals and deposits will appear here.',
  checkAgain: 'Check again',
  channelName: 'Trips, refunds and deposits',
  deniedMessage: 'Alerts are off. You’ll see delays and cancellations only when you open this list.',
  openSettings: 'Settings',
  live: 'Live',
  liveDescription: 'Seats update live',
};
