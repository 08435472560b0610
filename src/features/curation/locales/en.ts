export const curationEn = {
  queue: {
    subtitle: 'Shops and the quality charter',
    statusLabel: 'Status',
    statuses: {
      pending: 'Pending',
      approved: 'Approved',
      suspended: 'Suspended',
      rejected: 'Rejected',
    },
    search: 'Search by name or SIRET',
    since: {
      pending: 'Waiting since {{date}}',
      approved: 'Approved on {{date}}',
      suspended: 'Suspended on {{date}}',
      rejected: 'Rejected on {{date}}',
    },
    empty: {
      pending: {
        title: 'No shops waiting',
        message: 'New applications appear here, oldest first.',
      },
      approved: {
        title: 'No approved shops yet',
        message: 'Drivers see a shop as soon as you approve it.',
      },
      suspended: {
        title: 'No suspended shops',
        message: 'A shop that you suspend is listed here until you reinstate it.',
      },
      rejected: {
        title: 'No rejected shops',
        message: 'A shop that you reject is listed here until it applies again.',
      },
    },
    show: { pending: 'See pending shops', approved: 'See approved shops' },
    noMatch: {
      title: 'No match',
      message: 'No shop with this status has that name or SIRET. Try another status.',
      action: 'Clear the search',
    },
  },
  file: {
    title: 'Shop file',
    owner: 'Owner',
    ownerEmail: 'Owner’s email',
    emailSubject: '{{name}} on Galbe',
    editIdentity: 'Change name or SIRET',
    identityTitle: 'Name and SIRET',
  },
  history: {
    title: 'History',
    applied: 'Application received',
    kinds: {
      approve: 'Shop approved',
      reject: 'Application rejected',
      suspend: 'Shop suspended',
      reinstate: 'Shop reinstated',
      resubmit: 'Application sent again',
    },
  },
  decision: {
    approve: {
      action: 'Approve',
      title: 'Charter checklist',
      message: 'Tick each point that you have checked for {{name}}.',
      confirm: 'Approve the shop',
    },
    reject: {
      action: 'Reject',
      title: 'Reject this application?',
      message: '{{name}} can correct its profile and apply again.',
      confirm: 'Reject the application',
    },
    suspend: {
      action: 'Suspend',
      title: 'Suspend this shop?',
      message: '{{name}} and its offers are hidden from drivers at once.',
      confirm: 'Suspend the shop',
    },
    reinstate: {
      action: 'Reinstate',
      title: 'Reinstate this shop?',
      message: '{{name}} and its offers are shown to drivers again.',
      confirm: 'Reinstate the shop',
    },
    declinedCount: 'Requests that will be declined',
    keptCount: 'Bookings that will stand',
    checklistRequired: 'All six points are needed to approve a shop.',
    note: 'Note to the repairer',
    optionalNote: 'Note (optional)',
    noteHint: 'It is sent by email. Say what to correct.',
    noteRequired: 'Tell the repairer why.',
    noteTooLong: 'A note has at most {{limit}} characters.',
    conflict: 'This shop’s status has just changed, so your decision was not recorded.',
    conflictAction: 'Back to the file',
  },
};
