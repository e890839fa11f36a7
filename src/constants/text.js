const counted = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

const customers = count => counted(count, 'customer');

const records = count => counted(count, 'record');

const notABackup = detail => ({
  title: 'This is not a backup from this app',
  detail,
});

const damaged = detail => ({
  title: 'This backup is damaged',
  detail: `${detail} Nothing was changed. Try another copy.`,
});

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

  backup: {
    last: 'Last backup',
    never: 'Never',
    lastHint: 'A file was made then. Make sure a copy is kept off this phone.',
    notice: {
      title: 'Back up before uninstalling or changing phones',
      detail:
        'Your customers are stored only on this phone, and uninstalling the app may erase them. Keep the backup file somewhere else.',
    },
    create: 'Create backup',
    failed: 'Backup failed, try again',
    dateNotSaved: 'The backup was made, but its date could not be saved',

    restore: 'Restore from backup',
    unreadableFile: {
      title: 'The file could not be opened',
      detail: 'Save it on this phone, then pick it again.',
    },
    refusals: limitMb => ({
      notZip: notABackup('It is not a ZIP file, or it is cut off or damaged.'),
      notOurs: notABackup(
        'A backup’s file name starts with “customer-backup”.',
      ),
      badManifest: notABackup('Its manifest.json is not valid UTF-8 JSON.'),
      severalManifests: notABackup(
        'It holds more than one manifest.json. Pick a single backup.',
      ),
      newer: { title: 'Backup made by a newer app version; please update' },
      damaged: damaged('Its contents do not match its checksum.'),
      noCustomers: damaged('Its customers.json is missing.'),
      badCustomers: damaged('Its customers.json is not a list in UTF-8 JSON.'),
      tooLarge: {
        title: 'This backup is too large',
        detail: `The limit is ${limitMb} MB, zipped or unzipped.`,
      },
    }),

    previewTitle: count => `${records(count)} to restore`,
    madeAt: 'Backup date',
    unknownDate: 'Unknown',
    willSkip: count => `${counted(count, 'invalid record')} will be skipped`,
    nothingToRestore: 'This backup has no valid records',
    merge: 'Merge',
    replace: 'Replace all',
    askMerge: {
      title: 'Merge this backup?',
      detail:
        'New customers are added. For one who is already on this phone, the copy that was updated later is kept.',
      confirmLabel: 'Merge backup',
    },
    askReplace: count => ({
      title: 'Replace all customers?',
      detail: `This phone will hold only the backup’s ${records(count)}.`,
      confirmLabel: 'Continue',
    }),
    askRemove: count => ({
      title: `${count === null ? 'All unreadable records' : records(count)} will be removed`,
      detail: 'This cannot be undone.',
      confirmLabel: 'Remove and restore',
    }),
    restoring: 'Restoring…',
    restored: (count, skipped) => `Restored ${count}, skipped ${skipped}`,
    kept: count => `${count} already up to date on this phone`,
    restoreFailed: 'Restore failed, nothing was changed',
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
