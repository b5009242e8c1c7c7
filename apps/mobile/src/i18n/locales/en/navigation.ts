export const navigation = {
  home: 'Home',
  sell: 'Sell',
  tickets: 'Tickets',
  reports: 'Reports',
  more: 'More',
  goHome: 'Go to Home',
  deniedTitle: 'Not available for your role',
  deniedMessage: 'Ask your admin if you need this screen.',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This link doesn’t lead to a screen.',
};
