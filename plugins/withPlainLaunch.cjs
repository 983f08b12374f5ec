const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

function paintWindow(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
    name: 'android:windowBackground',
    value: '@color/iconBackground',
  });
  return config;
}

/** Without expo-splash-screen, Android would open on the template's placeholder picture, stretched. */
module.exports = (config) => withAndroidStyles(config, paintWindow);
