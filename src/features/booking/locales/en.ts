export const bookingEn = {
  picker: {
    title: 'Choose a drop-off',
    rescheduleTitle: 'Move the drop-off',
    reschedule: 'Move my booking',
    current: 'Booked for {{dateTime}}',
    currentMessage: 'You keep this slot until the new one is confirmed.',
    timeZone: 'Times are those of the shop, in mainland France.',
  },
  days: {
    label: 'Day',
    free_one: '{{count}} free',
    free_other: '{{count}} free',
    full: 'Full',
    tooSoon: 'Too soon',
    closed: 'Closed',
  },
  periods: { morning: 'Morning', afternoon: 'Afternoon' },
  summary: 'Summary',
  deadline: {
    late: 'Ready after your deadline',
    legend: 'Marked days finish after your deadline, {{deadline}}.',
    allTimely: 'Every slot should have the car ready by your deadline, {{deadline}}.',
    lateTitle: 'Likely ready {{date}}',
    dropOffBy: 'You need the car by {{deadline}}. To be in time, drop it off by {{date}}.',
    noTimelySlot:
      'You need the car by {{deadline}}, and no free slot is early enough. You can still book, or message the shop from your case.',
  },
  empty: {
    title: 'No free slot',
    message: 'The shop has none in the next 21 days. Ask it for a date, or check later.',
    write: 'Message the shop',
    refresh: 'Check again',
  },
  closed: {
    title: 'No slot to choose',
    message: 'This case has moved on. Open it to see where it stands.',
    action: 'Open the case',
  },
  gate: {
    title: 'Confirm your booking',
    changeSlot: 'Change the slot',
    pickAgain: 'Choose another time below. Your details are kept.',
    account: 'Your account',
    modes: { signUp: 'I am new', signIn: 'I have an account' },
    vehicle: 'Your vehicle',
    anotherVehicle: 'Another vehicle',
    disclosure:
      'Booking shares your name, mobile number, email and vehicle with the shop. You pay there, after the repair.',
    confirm: 'Confirm booking',
  },
};
