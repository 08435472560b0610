export const dashboardEn = {
  title: 'Dashboard',
  noData: 'No data yet',
  acceptance: {
    label: 'Acceptance rate',
    detail_one: '{{acceptedCount}} of {{count}} request',
    detail_other: '{{acceptedCount}} of {{count}} requests',
  },
  averageTicket: 'Average ticket',
  conversion: {
    label: 'Quotes to bookings',
    detail_one: '{{bookedRequestCount}} of {{count}} shown',
    detail_other: '{{bookedRequestCount}} of {{count}} shown',
  },
  rating: { label: 'Rating', reviews_one: '{{count}} review', reviews_other: '{{count}} reviews' },
  chart: {
    title: 'Cases per month',
    total_one: '{{count}} completed',
    total_other: '{{count}} completed',
    month: '{{month}}: {{caseCount}}',
    period: 'Period',
    months: '{{monthCount}} months',
  },
  ratings: {
    title: 'Ratings',
    open: 'Read the reviews',
    row_one: '{{stars}} out of 5: {{count}} review',
    row_other: '{{stars}} out of 5: {{count}} reviews',
    empty: 'Drivers can rate you once you mark their repair as finished.',
  },
  empty: {
    title: 'Your figures will appear here',
    message:
      'They start as soon as a driver sees one of your estimates. An offer helps you stand out.',
    action: 'Manage offers',
  },
};
