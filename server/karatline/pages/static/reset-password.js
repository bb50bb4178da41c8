/* eslint-env browser */

const getElement = id => document.getElementById(id);

const getCode = () => new URLSearchParams(location.hash.slice(1)).get('code');

const showError = message => {
  getElement('error').textContent = message;
};

const showResult = sectionId => {
  getElement('form').hidden = true;
  getElement(sectionId).hidden = false;
  getElement(sectionId).focus();
};

const savePassword = async newPassword => {
  const response = await fetch('auth/reset', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ code: getCode(), newPassword }),
  });
  if (response.ok) {
    showResult('saved');
    return;
  }
  const { fields } = await response.json();
  if (fields?.code) {
    showResult('expired');
  } else {
    showError(fields?.newPassword ?? 'Could not save the password. Try again.');
  }
};

getElement('form').addEventListener('submit', async event => {
  event.preventDefault();
  const password = getElement('password').value;
  if (password !== getElement('confirmation').value) {
    showError('The two passwords are not the same');
    return;
  }
  showError('');
  getElement('submit').disabled = true;
  try {
    await savePassword(password);
  } catch {
    showError('Could not reach the server. Check your connection and try again.');
  } finally {
    getElement('submit').disabled = false;
  }
});

// A newer link opened in the same tab differs only in its fragment, which reloads nothing.
addEventListener('hashchange', () => location.reload());

if (!getCode()) {
  showResult('expired');
}
