export interface IdentityProvider {
  name: 'google' | 'apple';
}
