export const TEST_PASSWORD = 'stirred-not-shaken';

export const TEST_LOGINS = [
  { displayName: 'Bar manager', email: 'manager@pourbook.test', stocked: true },
  {
    displayName: 'Bartender',
    email: 'bartender@pourbook.test',
    stocked: false,
  },
];
