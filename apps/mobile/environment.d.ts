declare namespace NodeJS {
  /** Expo writes these values into the bundle at build time. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
    EXPO_PUBLIC_REPORT_URL?: string;
  }
}
