export const dateRange = {
  title: 'Choose dates',
  presets: {
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    next7Days: 'Next 7 days',
    last7Days: 'Last 7 days',
    last30Days: 'Last 30 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
  anyDate: 'Any date',
  help: 'Tap the first day, then the last.',
  apply: 'Show {{dates}}',
  tooLong: 'That is {{dayCount}} days. Choose {{maxDayCount}} days or fewer.',
};
