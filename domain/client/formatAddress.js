import i18n from 'i18next';

/** `ул. Петровка, 17, кв. 24` */
export function formatAddress({ line, apartment }) {
  if (!apartment) {
    return line;
  }

  // Text such as «офис 5» already names the kind of unit.
  const unit = /^\d/.test(apartment)
    ? i18n.t('addresses.apartment', { apartment })
    : apartment;

  return `${line}, ${unit}`;
}
