export const language = {
  title: 'Language',
  help: 'For this device’s screens, alerts and prints',
  current: 'Language: {{languageName}}',
};
