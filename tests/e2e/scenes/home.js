export const SCENES = ['payer', 'receiver'].map((role) => ({
  name: `Home of a ${role}`,
  setup: { demoCase: { role } },
  async visitScreens(page, captureScreen) {
    await captureScreen(`home-${role}`);
  },
}));
