import {string} from 'yup';

const MAX_DISPLAY_NAME_LENGTH = 80;

export const displayNameSchema = string()
  .trim()
  .required('Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

/** Returns a new member's first display name: the provider's, else "Sam Jones" for sam.jones+pv@example.com. */
export function deriveDisplayName(email: string, providerName = ''): string {
  const localPartName = email
    .split(/[+@]/)[0]
    .split(/[._-]/)
    .filter(Boolean)
    .map(word => word[0].toUpperCase() + word.slice(1))
    .join(' ');
  return (providerName.trim() || localPartName || email).slice(0, MAX_DISPLAY_NAME_LENGTH);
}

/** Returns the first letters of the first and the last word. */
export function getInitials(displayName: string): string {
  const letters = displayName
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters[letters.length - 1] : '')).toUpperCase();
}
