export const commonEn = {
  appName: 'Galbe',
  tabs: {
    home: 'Home',
    cases: 'My cases',
    account: 'Account',
    inbox: 'Inbox',
    jobs: 'Jobs',
    threads: 'Messages',
  },
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    change: 'Change',
    close: 'Close',
    continue: 'Continue',
    remove: 'Remove',
    retry: 'Try again',
    save: 'Save',
  },
  loading: 'Loading',
  step: 'Step {{current}} of {{total}}',
  errorTitle: 'That did not work',
  failure: 'Galbe ran into a problem. What you saved on this phone is still there.',
  offline: {
    banner: 'You are offline.',
    bannerWithAge: 'You are offline. Last updated {{dateTime}}.',
    title: 'No connection',
    message: 'This page will load as soon as you are back online.',
  },
  refreshFailed: 'Could not refresh. Last updated {{dateTime}}.',
  rating: {
    new: 'New',
    label_one: 'Rated {{rating}} out of 5, {{count}} review',
    label_other: 'Rated {{rating}} out of 5, {{count}} reviews',
  },
  priceScale: {
    caption: 'Range the repairer can confirm',
    label: '{{value}}, in a range from {{minimum}} to {{maximum}}',
  },

  inclTax: 'incl. tax',
  postcode: { label: 'Postcode', required: 'Enter a postcode.' },
};
