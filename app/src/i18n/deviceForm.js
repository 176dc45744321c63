export const deviceForm = {
  add: 'Add device',
  edit: 'Edit device',
  saved: 'Device saved',
  device: 'Device',
  name: 'Name',
  nameHint: 'What the crew calls this belt.',
  serial: 'Serial',
  serialHint: '4 to 32 letters, digits and hyphens, such as CV-0001.',
  capacity: 'Nominal capacity',
  capacityHint: 'Under 5% of this, a moving belt counts as running empty.',
  place: 'Where it is (optional)',
  beltLine: 'Belt line',
  location: 'Location',

  secretTitle: 'Device secret',
  secret: 'Secret',
  shownOnce: 'This secret is shown only once',
  shownOnceHint: 'Copy it into the device’s gateway now. If it is lost, an admin can replace it.',
  tryIt: 'Send a test sample',
  tryItHint:
    'Run this in a terminal. It is stored like any sample, so for a scale that is already counting, put its total in totalizerT.',
  command: 'Command',
};
