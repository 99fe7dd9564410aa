const requestForm = document.getElementById('request');
const confirmForm = document.getElementById('confirm');
const resultMessage = document.getElementById('result');
const errorMessage = document.getElementById('error');

/** Returns the text of the error, or an empty string on success. */
async function postStep(stepName) {
  try {
    const response = await fetch(`delete-account/${stepName}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Accept-Language': document.documentElement.lang,
      },
      body: JSON.stringify({
        email: requestForm.elements.email.value,
        code: confirmForm.elements.code.value,
      }),
    });

    return response.ok ? '' : (await response.json()).error.message;
  } catch {
    return errorMessage.dataset.networkMessage;
  }
}

function registerStep(form, nextElement) {
  const button = form.querySelector('button');

  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    errorMessage.textContent = await postStep(form.id);
    button.disabled = false;

    if (!errorMessage.textContent) {
      form.hidden = true;
      nextElement.hidden = false;
      nextElement.querySelector('input')?.focus();
    }
  });
}

registerStep(requestForm, confirmForm);
registerStep(confirmForm, resultMessage);
