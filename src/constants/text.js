const counted = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

const customers = count => counted(count, 'customer');

/** Every word the app shows. */
export const TEXT = {
  cancel: 'Cancel',
  back: 'Back',
  customers,
  tabs: { customers: 'Customers', export: 'Export', backup: 'Backup' },

  fields: {
    name: 'Name',
    phone: 'Phone',
    contact: 'Other contact',
    consultation: 'Consultation details',
    comment: 'Comment',
    createdAt: 'Created',
    updatedAt: 'Updated',
  },

  rules: {
    nameRequired: 'Name is required',
    phoneCharacters: 'Only digits, +, - and spaces',
    tooLong: limit => `At most ${limit} characters`,
  },

  sort: {
    label: 'Sort by',
    newest: 'Newest',
    oldest: 'Oldest',
    name: 'Name A→Z',
    updated: 'Updated',
    failed: 'Could not save the sort order',
  },

  storage: {
    opening: 'Opening your customers',
    writeHint: 'Free some space on this phone and try again.',
    damaged: {
      title: 'Your customers could not be read',
      detail:
        'Nothing has been changed or removed. Close the app and open it again. If that does not help, go to Backup, restore a backup and choose Replace all.',
    },
    newer: {
      title: 'Your customers were saved by a newer app version',
      detail: 'Nothing has been changed or removed. Please update the app.',
    },
    inUse: {
      title: 'Your customers are open in another tab',
      detail: 'Close that tab, then reload this one.',
    },
  },

  list: {
    search: 'Search customers',
    clearSearch: 'Clear search',
    add: 'Add customer',
    empty: 'No customers yet. Tap + to add your first.',
    noMatch: query => `No records match '${query}'`,
    matches: (count, total) => `${count} of ${total}`,
    closeMatches: count => counted(count, 'close match', 'close matches'),
  },

  editor: {
    newTitle: 'New customer',
    editTitle: 'Edit customer',
    save: 'Save',
    saved: 'Saved',
    failed: 'Could not save',
    stampedOnSave: 'Set when you save',
    counter: (length, limit) => `${length}/${limit}`,
    placeholders: {
      name: 'Required',
      contact: 'E-mail, messenger ID…',
      consultation: 'What you talked about',
    },
    discardTitle: 'Discard changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  detail: {
    title: 'Customer',
    edit: 'Edit',
    blank: '—',
    phoneHint: 'Offers Call or Text',
    call: 'Call',
    text: 'Text',
    callFailed: 'Could not open the dialer',
    textFailed: 'Could not open the messaging app',
    delete: 'Delete',
    deleteTitle: 'Delete this customer?',
    deleteMessage: name => `${name} will be removed. This cannot be undone.`,
    deleted: 'Deleted',
    deleteFailed: 'Could not delete',
  },

  sharing: {
    saveToFiles: 'Save to Files',
    saved: 'Saved to Files',
    warning: {
      title: 'Take care when sharing',
      detail:
        'The file holds your customers’ personal details, and anyone who has it can read them. Share it only with people you trust.',
    },
  },

  export: {
    scope: 'What to export',
    all: 'All records',
    filtered: 'Current search results',
    filteredDetail: (query, count) => `'${query}' · ${count}`,
    outcome: sort => `Excel file, A4 portrait, ${sort}`,
    sorts: {
      newest: 'newest first',
      oldest: 'oldest first',
      name: 'name A→Z',
      updated: 'recently updated first',
    },
    nothing: 'Nothing to export',
    start: 'Export',
    building: percent => `Building the file… ${percent}%`,
    failed: 'Export failed, try again',
  },

  workbook: {
    sheet: 'Customers',
    headings: {
      number: 'No.',
      created: 'Created',
      name: 'Name',
      phone: 'Phone',
      contact: 'Contact',
      consultation: 'Consultation',
      comment: 'Comment',
    },
  },
};
