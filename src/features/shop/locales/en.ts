export const shopEn = {
  siretValue: 'SIRET {{siret}}',
  statuses: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  onboarding: {
    title: 'Register your shop',
    heading: 'Get requests from drivers nearby',
    message: 'Six short steps. What you enter stays on this phone, so you can finish later.',
    requirementsTitle: 'Have these at hand',
    requirements: {
      siret: { title: 'Your SIRET', description: 'It is on your invoices' },
      photos: { title: 'A photo of the shop', description: 'Or take one as you go' },
      rates: { title: 'Your hourly rates', description: 'Bodywork, paint and glass' },
    },
    start: 'Get started',
    submit: 'Send for approval',
  },
  sections: {
    business: { title: 'Business', message: 'We check these details before your shop goes live.' },
    address: { title: 'Address', message: 'Drivers see the shops that are closest to them.' },
    photos: {
      title: 'Photos',
      message:
        'Show the shop front, the workshop and the paint booth. The first photo is your cover.',
    },
    rates: { title: 'Rates', message: 'Every estimate is worked out from these rates.' },
    services: { title: 'Services', message: 'You only get requests for the work that you do.' },
    charter: { title: 'Quality charter', message: 'Every Galbe shop makes these six commitments.' },
  },
  business: {
    name: 'Business name',
    siret: 'SIRET',
    siretHint: '14 digits.',
    siretInvalid: 'This is not a valid SIRET. Check its 14 digits.',
    siretDuplicate: 'Another shop is already registered with this SIRET.',
    locked: 'The shop was approved with this name and SIRET. Only Galbe’s team can change them.',
    phone: 'Shop phone number',
    phoneHint: 'Landline or mobile, for drivers to call.',
    phoneInvalid: 'Enter a number such as 04 65 71 12 34.',
  },
  address: { street: 'Number and street', city: 'Town' },
  position: {
    message: 'At the shop now? Your position places it exactly, instead of at the town’s centre.',
    use: 'Use my position',
    recorded: 'The shop’s exact position is recorded.',
    remove: 'Remove the position',
    tooFar: 'This position is too far from the address. Remove it, and try again at the shop.',
    denied: 'Location access is off. You can continue: the address is enough.',
    unavailable: 'We could not find your position. You can continue: the address is enough.',
  },
  photos: {
    count: '{{current}} of {{limit}} photos',
    required: 'Add at least one photo of the shop.',
  },
  rates: {
    names: {
      bodyRateCents: 'Bodywork',
      paintRateCents: 'Paint',
      glassRateCents: 'Glass',
      markupPct: 'Markup on parts',
    },
    hourlyLabel: '{{name}}, per hour before tax',
    paintHint: 'This rate includes paint materials.',
    withTax: '{{amount}} incl. tax',
    perHour: '{{amount}} / h',
    summaryTitle: 'Rates before tax',
    edit: 'Change my rates',
    invalid: 'Enter an amount such as 70 or 62.50.',
    outOfRange: 'Enter a rate from {{minimum}} to {{maximum}}.',
    markupInvalid: 'Enter a whole number from 0 to {{maximum}}.',
  },
  preview: {
    label: 'Price preview',
    bumperRepaintCents: 'Bumper repaint',
    doorDentCents: 'Dented door',
    windscreenCents: 'New windscreen',
    caption: 'What a driver sees at these rates.',
    incomplete: 'Fill in all four fields to see your prices.',
    offline: 'Your prices will show once you are online.',
    retry: 'Prices did not load. Try again',
  },
  services: {
    main: 'Your trades',
    extra: 'Extras',
    required: 'Choose at least one of these three.',
  },
  charter: {
    items: {
      active_business: {
        title: 'An active business',
        description: 'Registered and trading under this SIRET',
      },
      liability_insurance: {
        title: 'Liability insurance',
        description: 'Professional cover for customers’ cars',
      },
      displayed_rates: {
        title: 'Displayed rates',
        description: 'Hourly rates on show at the shop, with tax',
      },
      extra_work_consent: {
        title: 'Consent before extra work',
        description: 'Nothing is added until the driver agrees',
      },
      workmanship_warranty: {
        title: 'A 12-month warranty',
        description: 'On the workmanship of every repair',
      },
      timely_reply: {
        title: 'A reply within 48 hours',
        description: 'Every request is accepted or declined',
      },
    },
    accept: 'I accept the quality charter',
    required: 'Accept the charter to send your application.',
  },
  issues: {
    noteTitle: 'Note from Galbe’s team',
    pending: {
      overline: 'Application sent',
      title: 'We are reviewing your shop',
      message:
        'We will email you the decision. Meanwhile, set your opening hours, so that drivers can book from day one.',
      readyMessage:
        'Your calendar is ready, and there is nothing more to do. We will email you the decision.',
      action: 'Set my opening hours',
    },
    rejected: {
      overline: 'Not approved yet',
      title: 'Your application needs changes',
      message: 'Correct what the note asks for and send it again. We will take another look.',
      action: 'Fix and resubmit',
    },
    suspended: {
      overline: 'Hidden from drivers',
      title: 'Your shop is suspended',
      message:
        'Your bookings stand, but you get no new requests. Once the point below is resolved, contact us.',
      action: 'See my jobs',
    },
    no_template: {
      overline: 'One last step',
      title: 'Your shop is approved',
      message: 'Drivers can see it, but cannot book until you set your opening hours.',
      action: 'Set my opening hours',
    },
  },
  menu: {
    title: 'Manage',
    profileHint: 'Details, photos and services',
    calendar: 'Calendar',
    calendarHint: 'Hours, days off and slots',
    calendarEmptyHint: 'No opening hours yet',
    offers: 'Offers',
    offersHint: 'Discounts for drivers nearby',
    publicPage: 'Public page',
    publicPageHint: 'Your shop as drivers see it',
  },
  profile: {
    title: 'Profile and rates',
    resubmit: 'Save and resubmit',
    invalid: 'To correct: {{sections}}.',
  },
};
