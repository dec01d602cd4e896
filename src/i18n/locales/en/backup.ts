export const backup = {
  title: 'Back up and restore',
  save: {
    title: 'Back up',
    body: 'Save your miners with their pools and best difficulties, your alert rules, presets and settings to one file.',
    footnote:
      'The file holds no passwords and no history. It does hold your worker names, which often contain a wallet address.',
    action: 'Save a backup',
  },
  open: {
    title: 'Restore',
    body: 'Pick a backup file. You see what it will add before anything changes.',
    footnote: 'Restoring removes nothing from Pitlamp and changes nothing on your miners.',
    action: 'Choose a backup file',
    refused: 'This file cannot be restored',
  },
  problem: {
    'too-large': 'It is larger than 1 MB, which no Pitlamp backup is. Choose another file.',
    'not-a-backup':
      'It is not a Pitlamp backup. Look for a file named pitlamp-backup, saved as UTF-8 text.',
    'cut-short': 'It is incomplete, or an edit has broken it. Use another copy.',
    'newer-version': 'It was made by a newer Pitlamp. Update the app, then try again.',
    damaged: 'The value at {{where}} is missing or not allowed. Correct it, or use another copy.',
    unreadable: 'It could not be opened. Save it to this phone, then try again.',
  },
  preview: {
    madeOn: 'Backup of {{date}}',
    adds: 'What it adds',
    miners: 'Miners',
    pools: 'Saved pools',
    rules: 'Alert rules',
    presets: 'Presets',
    passwords:
      'Miner logins and pool passwords are not in a backup. Pitlamp asks for each when it needs it.',
    settings: 'Use its settings',
    settingsHint: 'Replaces the theme, language, units, currency and widget choices on this phone.',
    inFile: 'Miners in the file',
    fate: { new: 'New', known: 'Already here', 'left-out': 'Left out' },
    noRoom_one: 'Your plan has no room for {{count}} of these miners',
    noRoom_other: 'Your plan has no room for {{count}} of these miners',
    noRoomBody: 'Keep the file. Restoring it again when there is room adds the rest.',
    action: 'Restore',
    failed: 'Nothing was restored',
  },
  restored: 'Backup restored',
} as const;
