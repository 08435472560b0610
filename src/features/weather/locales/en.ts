export const weatherEn = {
  title: 'Weather',
  chipLabel: 'Weather: {{city}}, {{temperature}}',
  invitation: 'Check your local forecast before you drive.',
  today: 'Today',
  todayDetails: 'Low {{minimum}} · {{probability}} chance of precipitation',
  nextDays: 'Next days',
  dayLabel:
    '{{date}}: {{condition}}, {{minimum}} to {{maximum}}, {{probability}} chance of precipitation',
  conditions: {
    clear: 'Clear',
    partly_cloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    rain: 'Rain',
    snow: 'Snow',
    hail: 'Hail',
    thunderstorm: 'Thunderstorms',
  },
  hazards: {
    fog: 'Slow down and use dipped headlights, never full beam.',
    rain: 'Braking takes longer on a wet road. Leave a larger gap.',
    snow: 'Clear the whole car before you leave, and brake gently.',
    hail: 'Hail dents bodywork. Park under cover if you can.',
    thunderstorm: 'Avoid parking under trees, and never cross a flooded road.',
    frost: 'Watch for ice, above all on bridges and in the shade.',
  },
  location: { title: 'Where are you?', submit: 'Show the forecast' },
  unavailable: {
    title: 'Forecast unavailable',
    message: 'We have no recent forecast for this area. Try later, or choose another place.',
  },
};
