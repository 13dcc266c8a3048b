export const LANGUAGES = ["ja", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same wording in every language. Each Japanese catalogue is typed against its English one. */
export type Catalogue<Text> = Record<Language, Text>;
