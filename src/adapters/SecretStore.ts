export const SECRET_NAMES = ['sessionToken', 'openRouterKey', 'ollamaToken'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
