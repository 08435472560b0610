export function createMailtoUrl(email: string, subject: string): string {
  // An address can hold "?" or "&", which would start the URL's own fields.
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}
