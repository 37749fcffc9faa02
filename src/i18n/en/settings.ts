export const settings = {
  title: 'Settings',
  appVersion: 'Gabay Halal {{version}}',
  directory: {
    count_one: '{{count, grouped}} place saved',
    count_other: '{{count, grouped}} places saved',
    version: 'Directory version {{version}} · {{date}}',
    missing: 'No directory yet',
    missingCaption: 'Connect once to download the directory',
    check: 'Check for update',
    checking: 'Checking…',
    updated: 'Updated to the latest directory',
    up_to_date: 'Your directory is up to date',
    offline: 'You’re offline. Connect and try again.',
    failed: 'Couldn’t update. Try again later.',
    storage_full: 'Not enough space. Free some storage and try again.',
  },
  submissions: {
    title: 'My submissions',
    queued: '{{total}} queued',
    failed: '{{total}} failed',
    sent: '{{total}} sent',
  },
  offlineMaps: {
    title: 'Offline maps',
    count_one: '{{count}} province',
    count_other: '{{count}} provinces',
  },
  language: {
    title: 'Language',
    system: 'Same as phone',
    en: 'English',
    fil: 'Filipino',
  },
  deleteData: {
    title: 'Delete all my data',
    question: 'Delete all your data?',
    message:
      'This removes your reminders and their alerts, saved places, submissions and drafts, recent searches, offline maps and the crash log from this phone. Submissions still in the queue won’t be sent.\n\nThe directory stays. You can’t undo this.',
    confirm: 'Delete everything',
    done: 'Your data was deleted',
    failed: 'Some of your data couldn’t be deleted',
    failedMessage: 'It is still on this phone. Try again, or restart the app.',
  },
  crashLog: {
    title: 'Crash log',
    intro:
      'This log says where in the app an error happened. It holds no identifier, position or text that you typed, and leaves this phone only if you share it.',
    entryCaption: '{{date}} · version {{version}}',
    share: 'Share crash log',
    clear: 'Clear log',
    cleared: 'Crash log cleared',
    clearFailed: 'Couldn’t clear the log. Try again.',
    introTitle: 'Nothing personal is in it',
    emptyTitle: 'No crashes recorded',
    emptyMessage:
      'If the app hits an error, a short note appears here. It stays on this phone unless you choose to share it.',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'This screen couldn’t be shown. Your reminders, saved places and submissions are still on this phone.',
    retry: 'Try again',
  },
  disclaimer: {
    title: 'Disclaimer',
    headline: 'A guide, not a certifier',
    summary:
      'Gabay Halal collects what places and public sources say. It doesn’t inspect or certify anything.',
    badges: {
      title: 'Badges are statements',
      text: 'A badge repeats what the source states, and each listing names that source and when it was checked. “Muslim-owned” and “Vegetarian” don’t mean halal.',
    },
    confirm: {
      title: 'Confirm with the establishment',
      text: 'Owners, menus and suppliers change. Ask before you eat, and ask to see the certificate if a place says that it has one.',
    },
    times: {
      title: 'Prayer times and qibla',
      text: 'Iqamah times come from timetables, which a mosque can change at any time. Calculated prayer times and the qibla bearing are estimates. Follow your mosque.',
    },
    hours: {
      title: 'Hours and distances',
      text: 'Opening hours may differ on holidays and in Ramadan. Distances are straight lines, so the trip is usually longer.',
    },
    correct: {
      title: 'Found a mistake?',
      text: 'Open the place and tap “Suggest a correction”. An editor reviews every submission.',
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Location stays on this device',
    summary: 'No account, no sign-up, no ads and no tracking.',
    location: {
      title: 'Your location',
      text: 'The app reads your position only while “Near me” is on. Distances are worked out on this phone. Your position is never saved or sent.',
    },
    stored: {
      title: 'Kept on this phone',
      text: 'Your reminders, saved places, recent searches, submissions, drafts, offline maps and settings. Searching sends nothing. The crash log leaves this phone only if you share it.',
    },
    server: {
      title: 'Sent to our server',
      text: 'Requests for the directory, and the submissions that you choose to send. An e-mail address, if you give one, is kept only with that submission and is never published. The server sees your IP address when you connect, and doesn’t log it.',
    },
    maps: {
      title: 'Maps and other apps',
      text: 'Street maps come from Mapbox, which sees your IP address and the map area that you view or download, and counts map use for billing. Its telemetry is off, and the map never moves to your position. Directions, calls and links open other apps, which have their own policies.',
    },
    deletion: {
      title: 'Deleting your data',
      text: '“Delete all my data” in Settings clears this phone. It keeps the directory, your language and, for the hourly limit, the times of your latest submissions. It can’t take back a submission that was already sent.',
    },
  },
  sources: {
    title: 'Data sources',
    headline: 'Built on open data',
    summary:
      'Every listing names its own source. Editors and people like you add the rest.',
    componentCount_one: '{{count}} component',
    componentCount_other: '{{count}} components',
    software: 'Open-source licences',
    places: 'Places',
    boundaries: 'City and province boundaries',
    coastline: 'Coastline',
    streetMaps: 'Street maps',
  },
} as const;
