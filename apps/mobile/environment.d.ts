declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo writes its value into the bundle at build time. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
