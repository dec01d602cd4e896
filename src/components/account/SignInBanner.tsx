export function SignInBanner() {
  return null;
}
