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
  curation: {
    create: 'New article',
    published: 'Published',
    draft: 'Draft',
    empty: {
      title: 'No articles yet',
      message: 'Published articles appear in drivers’ Advice tab.',
    },
  },
  editor: {
    editTitle: 'Edit the article',
    mode: 'View',
    modes: { write: 'Write', preview: 'Preview' },
    title: 'Title',
    titleTooLong: 'Use 120 characters at most.',
    body: 'Text',
    bodyHint:
      '## Heading, **bold**, - list, [link](https://…). Images, HTML and links without HTTPS do not work.',
    bodyTooLong: 'Use 20,000 characters at most.',
    category: 'Category',
    language: 'Language',
    languages: { en: 'English', fr: 'French' },
    published: 'Published',
    publishedHint: 'Drivers who use this language can read it.',
    emptyPreview: {
      title: 'Nothing to preview',
      message: 'Write some text to see it as drivers will.',
    },
    delete: {
      open: 'Delete the article',
      title: 'Delete this article?',
      message: '“{{title}}” will be deleted for good. To hide it instead, untick Published.',
      confirm: 'Delete',
    },
  },
};
