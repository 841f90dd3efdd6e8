const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Android tints its date and time dialogs and text handles with `colorAccent`, teal by default. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return styles;
  });
};
