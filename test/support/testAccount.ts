export const TEST_ACCOUNT = {
  server: 'https://bar.example',
  profile: {
    id: 'owner',
    email: 'owner@bar.example',
    emailConfirmed: true,
    displayName: 'Owner',
    unit: 'ml',
    currency: 'GBP',
  },
};
