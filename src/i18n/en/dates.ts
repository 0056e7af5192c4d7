export const dates = {
  title: 'Dates',
  presets: {
    any: 'Any date',
    today: 'Today',
    yesterday: 'Yesterday',
    last7Days: 'Last 7 days',
    last30Days: 'Last 30 days',
  },
  startDate: 'From',
  endDate: 'To',
  chooseDate: 'Choose',
  confirm: 'OK',
  since: 'Since {{startDate}}',
  until: 'Until {{endDate}}',
};
