import { createPageHandler } from '../../platform/webPages.js';

export const sendDeletionPage = createPageHandler(
  'accountDeletion',
  translateKey => `
    <form id="request">
      <p>${translateKey('consequences')}</p>
      <p class="note">${translateKey('retention')}</p>
      <label>${translateKey('email')}<input name="email" type="email" autocomplete="email" required></label>
      <button>${translateKey('requestCode')}</button>
    </form>
    <form id="confirm" hidden>
      <p>${translateKey('codeSent')}</p>
      <label>${translateKey('code')}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
      <button class="danger">${translateKey('confirm')}</button>
      <a href="">${translateKey('restart')}</a>
    </form>
    <p id="result" role="status" hidden>${translateKey('result')}</p>
    <p id="error" role="alert" data-network-message="${translateKey('networkError')}"></p>
    <script type="module" src="assets/accountDeletion.js"></script>`,
);
