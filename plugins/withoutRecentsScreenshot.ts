import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/** Blanks the app in the app switcher of Android 13 and newer, and leaves screenshots possible. */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-recents-screenshot',
      comment: '    //',
      src: activityConfig.modResults.contents,
      anchor: /super\.onCreate\(/,
      offset: 1,
      newSrc: '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
    }).contents;
    return activityConfig;
  });

export default withoutRecentsScreenshot;
