export const sync = {
  states: { synced: 'Synced', pending: 'Pending', conflict: 'Conflict' },
  storageFailed: 'This phone could not save. Free some space and try again.',
  readFailed: 'This design could not be opened. It is still kept on this phone.',
  saveFailed: 'Your latest changes are not saved. Free some space on this phone, then retry.',
  serverFailed: 'We could not sync. Your work is saved on this phone.',
  unreadable_one: '1 design on this phone cannot be opened. You can restore its last synced copy.',
  unreadable_other: '{{count}} designs on this phone cannot be opened. You can restore their last synced copies.',
  restore: 'Restore',
  rejections: {
    designLimit: 'Your account already has {{maxCount}} designs. Delete one to sync this design.',
    invalidDesign: 'The server did not accept this design. It is safe on this phone.',
  },
  conflict: {
    editedTitle: 'Choose which version to keep',
    editedMessage: '“{{name}}” was also changed on another device. The version you do not keep is replaced.',
    deletedTitle: 'Deleted on another device',
    deletedMessage:
      '“{{name}}” was deleted on another device, and you have changed it here. Keep yours as a new design, or let it go.',
    mine: 'This phone',
    server: 'Server',
    newer: 'Newer',
    deleted: 'Deleted',
    floor: 'Floor',
    keepMine: 'Keep mine',
    keepServer: 'Keep server',
    decideLater: 'Decide later',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your designs are safe on this phone. Go back to carry on where you stopped.',
    action: 'Back to my designs',
  },
};
