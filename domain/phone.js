/** Returns a Russian phone number as `+7XXXXXXXXXX`, or null if `text` is not one. */
export function normalizePhone(text) {
  const compactText = text.replace(/[\s().\u2010-\u2015\u202A-\u202E-]/g, '');
  const match = /^(?:\+7|7|8)?([3489]\d{9})$/.exec(compactText);

  // No area code starts with 89: such input is 8 and a mobile number less one digit.
  return match && !match[1].startsWith('89') ? `+7${match[1]}` : null;
}

/** Formats a normalized phone number as `+7 916 123-45-67`. */
export function formatPhone(phone) {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}
