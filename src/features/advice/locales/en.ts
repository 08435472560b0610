export const adviceEn = {
  categories: {
    accident_report: 'Accident report',
    fault_sharing: 'How fault is shared',
    maintain: 'Maintaining your car',
    safety: 'Road safety',
    sell: 'Selling your car',
  },
  readingTime: '{{minutes}} min read',
  updatedAt: 'Updated {{date}}',
  readNext: 'Read next',
  linkError: 'This phone could not open the link.',
  empty: {
    title: 'No advice yet',
    message: 'There is no article in this language for now.',
    refresh: 'Check again',
  },
  missing: {
    title: 'Article withdrawn',
    message: 'This article is no longer published.',
    action: 'See other articles',
  },
};
