export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface CredentialStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
