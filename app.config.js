const { version } = require('./package.json');

const APPLICATION_ID = 'uk.tallykeep.app';

// dev/app.config.js re-exports this file from another directory, so local paths are absolute.
module.exports = {
  name: 'Tallykeep',
  slug: 'tallykeep',
  scheme: 'tallykeep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./src/assets/icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('./src/assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./src/assets/adaptive-icon.png'),
      backgroundColor: '#7C3AED',
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: require.resolve('./src/assets/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#FBFAFF',
        dark: { backgroundColor: '#0F0D1A' },
      },
    ],
  ],
};
