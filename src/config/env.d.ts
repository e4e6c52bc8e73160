/** Build settings, which react-native-dotenv inlines from the environment or from .env. */
declare module '@env' {
  export const DATASET_MANIFEST_URL: string | undefined;
}
