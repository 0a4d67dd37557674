// `isRunningInExpoGo` checks once, when `expo` is loaded, whether this module exists.
globalThis.expo.modules.ExpoGo = { projectConfig: {} };
