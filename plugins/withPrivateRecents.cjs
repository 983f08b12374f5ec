const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^( *)super\.onCreate\(.*\)$/m;
// Before Android 13 the only switch is FLAG_SECURE, which blocks screenshots too.
const STATEMENTS = [
  'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
  'else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)',
];

function hideFromRecents(config) {
  const { contents } = config.modResults;
  if (contents.includes(STATEMENTS[0])) return config;
  if (!ON_CREATE.test(contents)) throw new Error('MainActivity has no call of super.onCreate to follow.');
  config.modResults.contents = contents.replace(ON_CREATE, (call, indent) =>
    [call, ...STATEMENTS.map((statement) => indent + statement)].join('\n'),
  );
  return config;
}

/** Android takes its picture for the app switcher before JavaScript can cover the screen. */
module.exports = (config) => withMainActivity(config, hideFromRecents);
