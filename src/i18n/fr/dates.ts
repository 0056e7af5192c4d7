import type * as english from '../en/dates';

export const dates: typeof english.dates = {
  title: 'Dates',
  presets: {
    any: 'Toutes',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    last7Days: '7 derniers jours',
    last30Days: '30 derniers jours',
  },
  startDate: 'Du',
  endDate: 'Au',
  chooseDate: 'Choisir',
  confirm: 'OK',
  since: 'Depuis le {{startDate}}',
  until: 'Jusqu’au {{endDate}}',
};
