import failOnConsole from 'jest-fail-on-console';

// react-native-zoom-toolkit passes dependency arrays, which Reanimated ignores on native.
const ZOOM_TOOLKIT_WARNING = '[Reanimated] Dependencies should only be used on the web';

failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: true,
  silenceMessage: (message) => message.startsWith(ZOOM_TOOLKIT_WARNING),
});
