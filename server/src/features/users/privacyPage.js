import { createPageHandler } from '../../platform/webPages.js';

const SECTIONS = ['storedData', 'purpose', 'device', 'access', 'deletion'];

const sendDataSummary = createPageHandler('privacy', translateKey =>
  SECTIONS.map(
    section =>
      `<h2>${translateKey(`${section}.title`)}</h2><p>${translateKey(`${section}.text`)}</p>`,
  ).join(''),
);

/** Redirects to the operator's policy. Without one, it states what the product does with data. */
export function createPrivacyPageHandler({ privacyPolicyUrl }) {
  return privacyPolicyUrl
    ? (request, response) => response.redirect(privacyPolicyUrl)
    : sendDataSummary;
}
